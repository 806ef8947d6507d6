import { useState, type ReactElement, type PropsWithChildren } from 'react';
import { DiscardDialog } from './discard-guard';
import { Sheet } from './sheet';

interface FormSheetProps {
  title: string;
  hasChanges: boolean;
  onClose: () => void;
}

/** An open sheet that asks before closing while `hasChanges` is true. */
export function FormSheet({
  title,
  hasChanges,
  onClose,
  children,
}: PropsWithChildren<FormSheetProps>): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        visible
        title={title}
        dismissible={!hasChanges}
        onClose={hasChanges ? () => setIsConfirming(true) : onClose}
      >
        {children}
      </Sheet>
      <DiscardDialog
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={onClose}
      />
    </>
  );
}
