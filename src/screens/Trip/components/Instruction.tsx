import Figure from "@components/Figure";
import Glyph, { type TGlyphName } from "@components/Glyph";
import Prose from "@components/Prose";
import type { IGuideView } from "@guidance/guideTypes";
import { useLocalize } from "@state/localize";
import { useSettings } from "@state/settings";
import { useIsLargeText } from "@styles/largeText";
import { Panel } from "@styles/primitives";
import { walkingDistance } from "@voice/measures";
import type { ReactElement } from "react";

const SYMBOLS: Record<IGuideView["symbol"], TGlyphName> = {
  straight: "arrow-up",
  slightLeft: "arrow-top-left",
  left: "arrow-left-top",
  sharpLeft: "arrow-bottom-left",
  slightRight: "arrow-top-right",
  right: "arrow-right-top",
  sharpRight: "arrow-bottom-right",
  turnBack: "arrow-u-down-left",
  cross: "hand-back-right",
  board: "bus-stop",
  alight: "exit-run",
  arrive: "map-marker-check",
};

const UNSURE: IGuideView["status"][] = ["paused", "offRoute", "weakSignal"];

interface IInstructionProps {
  view: IGuideView;
}

export default function Instruction({ view }: IInstructionProps): ReactElement {
  const say = useLocalize();
  const language = useSettings((settings) => settings.language);
  const isLargeText = useIsLargeText();
  const { figure, instruction, detail, remainingM } = view;
  const tone = UNSURE.includes(view.status) ? "caution" : "accent";
  return (
    <Panel
      backgroundColor={`$${tone}Soft`}
      minHeight={380}
      alignItems="center"
      justifyContent="center"
    >
      <Glyph
        name={view.status === "paused" ? "pause" : SYMBOLS[view.symbol]}
        size={isLargeText ? 64 : 88}
        color={tone}
      />
      {figure && !isLargeText && (
        <Figure
          value={say(`guidance.figure.${figure.unit}`, { count: figure.count })}
          color={tone}
        />
      )}
      <Prose variant="title" isCentred>
        {instruction.text}
      </Prose>
      {detail && <Prose isCentred>{detail.text}</Prose>}
      {view.status !== "arrived" && (
        <Prose variant="detail" color="inkSoft" isCentred>
          {say("guidance.remaining", { distance: walkingDistance(language, remainingM) }).text}
        </Prose>
      )}
    </Panel>
  );
}
