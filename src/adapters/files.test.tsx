import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createFileService } from "./files";

// jest-expo replaces expo-file-system's native module with that library's in-memory file system.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const DESCRIPTION = { name: "筑波_0-100kmh.csv", mimeType: "text/csv" };
const HOUR_MS = 3_600_000;

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  createFileService().clearCache();
});

async function shareBytes(files = createFileService(), bytes = [1]): Promise<File> {
  const cacheFile = files.createCacheFile(DESCRIPTION);
  for (const byte of bytes) cacheFile.append(Uint8Array.of(byte));
  await cacheFile.share();
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

function preparePickedCopy(bytes: number[]): File {
  const copy = new File(Paths.cache, "DocumentPicker", "copy.jsonl");
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    copy.create({ intermediates: true });
    copy.write(Uint8Array.from(bytes));
    return { canceled: false, assets: [{ name: "backup.jsonl", uri: copy.uri, lastModified: 0 }] };
  });
  return copy;
}

test("shares the appended bytes under the given name and MIME type", async () => {
  const file = await shareBytes(createFileService(), [1, 2, 3]);

  expect([decodeURIComponent(file.name), [...file.bytesSync()]]).toEqual([
    DESCRIPTION.name,
    [1, 2, 3],
  ]);
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: "text/csv" });
});

test("keeps a shared file when another with the same name is created", async () => {
  const files = createFileService();
  const firstFile = await shareBytes(files, [1]);

  await shareBytes(files, [2]);

  expect([...firstFile.bytesSync()]).toEqual([1]);
});

test.each([
  [23, true],
  [25, false],
])("after %i hours, a shared file survives the next export: %s", async (ageHours, exists) => {
  const file = await shareBytes();
  jest.advanceTimersByTime(ageHours * HOUR_MS);

  await shareBytes();

  expect(file.exists).toBe(exists);
});

test("rejects a share while the sheet is open", async () => {
  const files = createFileService();
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));
  void shareBytes(files);

  await expect(shareBytes(files)).rejects.toThrow("already open");
});

test("shares again after a share was rejected", async () => {
  const files = createFileService();
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No activity"));
  await expect(shareBytes(files)).rejects.toThrow("No activity");

  expect((await shareBytes(files)).exists).toBe(true);
});

test("reads a picked document at any offset", async () => {
  preparePickedCopy([1, 2, 3, 4, 5]);

  const document = (await createFileService().pickDocument())!;

  expect([...(await document.readBytes(3, 4))]).toEqual([4, 5]);
  expect([...(await document.readBytes(0, 2))]).toEqual([1, 2]);
});

test("resolves to null when the picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createFileService().pickDocument()).toBeNull();
});

test("clearCache deletes shared files and picked copies", async () => {
  const files = createFileService();
  const copy = preparePickedCopy([1]);
  await files.pickDocument();
  const sharedFile = await shareBytes(files);

  files.clearCache();

  expect([sharedFile.exists, copy.exists]).toEqual([false, false]);
});
