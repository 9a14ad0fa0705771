import { useQuery } from "@tanstack/react-query";
import type { TcpAddress } from "@/services/device/network";
import { fetchSourceTable, type SourceTableResult } from "@/services/ntrip/fetch-source-table";
import { useDeviceServices } from "./use-device-services";

interface SourceTableQuery {
  /** Undefined during the download. */
  result: SourceTableResult | undefined;
  reload(): void;
}

/** Downloads the source table on mount. Unmounting cancels the download. */
export function useSourceTable(address: TcpAddress): SourceTableQuery {
  const { tcp, network } = useDeviceServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ["sourceTable", address],
    queryFn: ({ signal }) => fetchSourceTable({ address, tcp, network, signal }),
    // A database write invalidates every other query, but must not repeat this download.
    staleTime: "static",
    gcTime: 0,
  });
  return { result: isFetching ? undefined : data, reload: () => void refetch() };
}
