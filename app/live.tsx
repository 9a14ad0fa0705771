import { Redirect } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { ActiveRun } from "@/components/live/active-run";
import { InterruptedRun, UnsavedRun } from "@/components/live/ended-run";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useRecorder, useRunState } from "@/hooks/use-live-run";

export default function LiveRunScreen(): ReactNode {
  const recorder = useRecorder();
  const session = useRunState((state) => state.session);

  // Leaving the screen in any way cancels the run.
  useEffect(() => recorder.reset, [recorder]);
  // The screen stays until the write settles, so a failed write can be retried.
  useAndroidBack(session.phase === "saving", () => undefined);

  switch (session.phase) {
    case "idle":
      return <Redirect href="/" />;
    case "disconnected":
      return <InterruptedRun setup={session.setup} abortReason={null} />;
    case "saveFailed":
      return <UnsavedRun setup={session.setup} run={session.record.run} error={session.error} />;
    case "saved": {
      const { id, abortReason } = session.record.run;
      return abortReason ? (
        <InterruptedRun setup={session.setup} abortReason={abortReason} />
      ) : (
        <Redirect href={`/run/${id}`} />
      );
    }
    default:
      return <ActiveRun session={session} />;
  }
}
