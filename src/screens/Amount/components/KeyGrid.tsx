import Control from "@components/Control";
import Glyph from "@components/Glyph";
import type { IAction } from "@components/page/script";
import Prose from "@components/Prose";
import { Column, Row } from "@styles/primitives";
import { RADIUS } from "@styles/tokens";
import type { ReactElement } from "react";

interface IKeyGridProps {
  keys: readonly IAction[];
  columns: number;
}

/** Large keys that share the free height of the screen. A key with an icon shows only that. */
export default function KeyGrid({ keys, columns }: IKeyGridProps): ReactElement {
  const rows = Array.from({ length: Math.ceil(keys.length / columns) }, (_, row) =>
    keys.slice(row * columns, (row + 1) * columns),
  );
  return (
    <Column flexGrow={1} gap="$small">
      {rows.map((row) => (
        <Row key={row[0].id} flexGrow={1} alignItems="stretch" gap="$small">
          {row.map((action) => (
            <Control
              key={action.id}
              action={action}
              fill="panel"
              style={{ flex: 1, alignItems: "center", borderRadius: RADIUS.panel }}
            >
              {action.icon ? (
                <Glyph name={action.icon} size={36} color="ink" />
              ) : (
                <Prose variant="key">{action.label.text}</Prose>
              )}
            </Control>
          ))}
        </Row>
      ))}
    </Column>
  );
}
