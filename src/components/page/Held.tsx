import { memo, type ReactNode } from "react";

interface IHeldProps {
  isHeld: boolean;
  children: ReactNode;
}

function Held({ isHeld, children }: IHeldProps): ReactNode {
  return isHeld ? null : children;
}

/** While held, it keeps what it last drew, which at first is nothing. */
export default memo(Held, (_before, { isHeld }) => isHeld);
