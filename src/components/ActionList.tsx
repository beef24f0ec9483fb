import { useIsLargeText } from "@styles/largeText";
import { Column, Panel, Row } from "@styles/primitives";
import { RADIUS, SPACE } from "@styles/tokens";
import { Fragment, type ReactElement } from "react";
import { Divider } from "react-native-paper";

import Control from "./Control";
import Glyph from "./Glyph";
import type { IAction } from "./page/script";
import Prose from "./Prose";

interface IActionListProps {
  actions: readonly IAction[];
  /** Makes the list a group of radio buttons. */
  radioGroup?: { label: string; checkedId: string };
}

/** A card of icon rows. */
export default function ActionList({ actions, radioGroup }: IActionListProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Panel padding={0} gap={0} role={radioGroup && "radiogroup"} aria-label={radioGroup?.label}>
      {actions.map((action, index) => {
        const isChecked = radioGroup && radioGroup.checkedId === action.id;
        const color = action.isDestructive ? "danger" : undefined;
        return (
          <Fragment key={action.id}>
            {index > 0 && <Divider style={{ marginHorizontal: SPACE.large, height: 1 }} />}
            <Control action={action} isChecked={isChecked} style={{ borderRadius: RADIUS.panel }}>
              <Row gap="$large" paddingHorizontal="$large" paddingVertical="$medium">
                {action.icon && !isLargeText && <Glyph name={action.icon} color={color} />}
                <Column flex={1}>
                  <Prose variant="strong" color={color}>
                    {action.label.text}
                  </Prose>
                  {action.detail && (
                    <Prose variant="detail" color="inkSoft">
                      {action.detail.text}
                    </Prose>
                  )}
                </Column>
                {radioGroup && <Glyph name={isChecked ? "check-circle" : "circle-outline"} />}
              </Row>
            </Control>
          </Fragment>
        );
      })}
    </Panel>
  );
}
