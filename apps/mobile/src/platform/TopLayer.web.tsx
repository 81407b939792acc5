import { useLayoutEffect, useRef } from "react";
import type { TopLayerProps } from "./TopLayer";

const STYLES = `
  .top-layer { display: flex; width: 100%; height: 100%; max-width: none; max-height: none; padding: 0; border: 0; outline: 0 }
  body *:not(.top-layer, .top-layer *) { visibility: hidden !important }
  .top-layer { visibility: visible }`;

/** A modal dialog is drawn above every z-index, and makes the rest of the page inert. */
export function TopLayer({ label, children }: TopLayerProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    // A video in full screen is in the top layer too.
    if (document.fullscreenElement) void document.exitFullscreen();
    const element = dialog.current;
    element?.showModal();
    // Closing gives the focus back to where it was.
    return () => element?.close();
  }, []);

  return (
    <dialog
      ref={dialog}
      className="top-layer"
      aria-label={label}
      closedby="none"
      onClose={({ currentTarget }) => currentTarget.showModal()}
    >
      <style>{STYLES}</style>
      {children}
    </dialog>
  );
}
