import { useState, type ReactElement } from "react";

import { isNeeded, type IStep } from "./step";

interface IStepSequenceProps {
  /** At least one of them is needed at the start. */
  steps: readonly IStep[];
  onFinish(): void;
  onLeave?: () => void;
}

export default function StepSequence({
  steps,
  onFinish,
  onLeave,
}: IStepSequenceProps): ReactElement {
  const [index, setIndex] = useState(() => steps.findIndex(isNeeded));
  const earlier = steps.findLastIndex((step, at) => at < index && isNeeded(step));

  function goOn(): void {
    const next = steps.findIndex((step, at) => at > index && isNeeded(step));
    if (next < 0) onFinish();
    else setIndex(next);
  }

  const { Screen } = steps[index];
  return (
    <Screen key={index} onDone={goOn} onBack={earlier < 0 ? onLeave : () => setIndex(earlier)} />
  );
}
