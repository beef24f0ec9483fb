import { useState, type ReactElement } from "react";

import type { IStep } from "./step";

interface IStepSequenceProps {
  /** The first step is always shown. */
  steps: readonly IStep[];
  onFinish(): void;
  onLeave?: () => void;
}

export default function StepSequence({
  steps,
  onFinish,
  onLeave,
}: IStepSequenceProps): ReactElement {
  const [index, setIndex] = useState(0);
  const neededIndices = (): number[] =>
    steps.flatMap(({ isNeeded }, at) => (at === 0 || (isNeeded?.() ?? true) ? [at] : []));

  function goOn(): void {
    const next = neededIndices().find((at) => at > index);
    if (next === undefined) onFinish();
    else setIndex(next);
  }

  const goBack = (): void => setIndex(Math.max(...neededIndices().filter((at) => at < index)));
  const { Screen } = steps[index];
  return <Screen key={index} onDone={goOn} onBack={index > 0 ? goBack : onLeave} />;
}
