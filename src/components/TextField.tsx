import { Column } from "@styles/primitives";
import { useTextScale } from "@styles/textScale";
import { MIN_TARGET, RADIUS, TEXT_STYLES } from "@styles/tokens";
import type { IPhrase } from "@voice/phrase";
import type { ReactElement } from "react";
import { TextInput } from "react-native-paper";

import Prose from "./Prose";

const MAX_LENGTH = 100;

interface ITextFieldProps {
  label: IPhrase;
  value: string;
  onChange(value: string): void;
  onSubmit(): void;
}

export default function TextField({
  label,
  value,
  onChange,
  onSubmit,
}: ITextFieldProps): ReactElement {
  const { size, maxScale } = TEXT_STYLES.body;
  const fontSize = size * Math.min(useTextScale(), maxScale);
  return (
    <Column gap="$tight">
      <Prose variant="strong">{label.text}</Prose>
      <TextInput
        mode="outlined"
        aria-label={label.speech}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={MAX_LENGTH}
        enterKeyHint="search"
        autoCorrect={false}
        allowFontScaling={false}
        outlineStyle={{ borderRadius: RADIUS.panel }}
        style={{ fontSize, height: MIN_TARGET + fontSize / 2 }}
      />
    </Column>
  );
}
