import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DialogOverlay } from './DialogOverlay';
import { DialogSurface } from './DialogSurface';
import type { DialogSurfaceProps } from './DialogSurface';

interface DialogFrameProps extends DialogSurfaceProps {
  onDismiss: () => void;
  /** Whether the backdrop, Android's back button and Escape dismiss the dialog. */
  isDismissable?: boolean;
  /** What the screen reader speaks when the dialog opens. The default is `title`. */
  announcement?: string;
}

/** A dialog that is visible while mounted, so its state resets each time it opens. */
export function DialogFrame(props: DialogFrameProps) {
  const { onDismiss, isDismissable = true, announcement, ...surfaceProps } = props;
  useAnnouncement(announcement ?? props.title);
  return (
    <DialogOverlay onDismiss={() => isDismissable && onDismiss()}>
      <DialogSurface {...surfaceProps} />
    </DialogOverlay>
  );
}
