import { useState } from 'react';

export interface Editor<Subject> {
  /** What is being edited. It stays set while the sheet animates out. */
  subject: Subject | null;
  isOpen: boolean;
  /** Changes with each `open`. Use it as the sheet's `key`, so that its form starts afresh. */
  key: number;
  open(subject: Subject): void;
  close(): void;
}

/** Holds the state of a sheet that contains a form. */
export function useEditor<Subject>(): Editor<Subject> {
  const [state, setState] = useState({ subject: null as Subject | null, isOpen: false, key: 0 });
  return {
    ...state,
    open: (subject) => setState(({ key }) => ({ subject, isOpen: true, key: key + 1 })),
    close: () => setState((current) => ({ ...current, isOpen: false })),
  };
}
