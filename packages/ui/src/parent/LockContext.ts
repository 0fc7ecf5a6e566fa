import { createContext } from "react";

type Lock = {
  /** Screens and sheets hide themselves while this is true. */
  isLocked: boolean;
  /** Called for each keystroke and press, because a keyboard or a screen reader produces no touch event. */
  reportActivity: () => void;
};

/** Connects the kit to an inactivity lock around it. */
export const LockContext = createContext<Lock>({ isLocked: false, reportActivity: () => {} });
