import {Drawer, Modal} from '@mantine/core';
import {useEffect, useId, useState, type ReactNode} from 'react';

export interface DialogProps {
  title: string | undefined;
  size?: number;
  /** Slides in at the window's side, at its full height. */
  drawer?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Lowest first. Mantine tells every open dialog of Escape, and only the top one should close. */
const stack = new Set<string>();

/** Mantine returns the focus only from a dialog that stays mounted. */
function useFocusReturn(): void {
  // The last that still takes it keeps it: by then the opener may be gone, or busy.
  const [places] = useState(() => [
    document.querySelector('main'),
    document.activeElement?.parentElement?.closest<HTMLElement>('[tabindex]'),
    document.activeElement as HTMLElement | null,
  ]);
  useEffect(() => () => places.forEach(place => place?.focus({preventScroll: true})), [places]);
}

/** Open for as long as it is mounted. */
const Dialog = ({drawer, onClose, ...frame}: DialogProps): ReactNode => {
  const id = useId();
  useFocusReturn();
  useEffect(() => {
    stack.add(id);
    return () => void stack.delete(id);
  }, [id]);
  const Frame = drawer ? Drawer : Modal;
  return <Frame {...frame} opened onClose={() => [...stack].at(-1) === id && onClose()} />;
};

export default Dialog;
