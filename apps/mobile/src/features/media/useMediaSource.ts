import type { AttachmentPart } from "@messenger/contract";
import { useEffect, useEffectEvent, useState } from "react";
import { useAccount } from "../../account";
import type { Transfer } from "../../platform/file-export";
import type { RemoteSource } from "../../platform/remote-source";
import { identify, type MediaFile, openMedia } from "./media-file";

interface Loading {
  source?: RemoteSource;
  error?: unknown;
  /** From 0 to 1, while a secret chat's file is being decrypted. */
  progress?: number;
}

/** Keeps a file open for as long as the component is mounted. */
export function useMediaSource(file: MediaFile, part: AttachmentPart): Loading {
  const account = useAccount();
  const [loading, setLoading] = useState<Loading>({});
  const open = useEffectEvent((transfer: Transfer) => openMedia(account, file, part, transfer));
  const identity = identify(file, part);

  useEffect(() => {
    const closing = new AbortController();
    const show = (next: Loading) => {
      if (!closing.signal.aborted) setLoading(next);
    };
    const opening = open({ signal: closing.signal, onProgress: (progress) => show({ progress }) });
    opening.then(
      ({ uri, headers }) => show({ source: { uri, headers } }),
      (error: unknown) => show({ error }),
    );
    return () => {
      closing.abort();
      opening.then((opened) => opened.release()).catch(() => {});
    };
  }, [identity]);

  return loading;
}
