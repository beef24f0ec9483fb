import ActionList from "@components/ActionList";
import Banner from "@components/Banner";
import Page from "@components/page/Page";
import type { IAction } from "@components/page/script";
import TextField from "@components/TextField";
import type { Place } from "@domain/place";
import type { TScreenProps } from "@nav/routes";
import { bank } from "@state/account/bank";
import { useLocalize } from "@state/localize";
import { perform, refuse, retellPage } from "@state/page/feedback";
import { choosePlace } from "@state/position";
import { useSettings } from "@state/settings";
import { spokenAddress } from "@voice/measures";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

// More would take too long to hear.
const PLACES_OFFERED = 5;

export default function AddressSearch({ navigation }: TScreenProps<"AddressSearch">): ReactElement {
  const say = useLocalize();
  const language = useSettings((settings) => settings.language);
  const [query, setQuery] = useState("");
  const [places, setPlaces] = useState<Place[]>([]);

  async function search(text: string): Promise<void> {
    setQuery(text);
    const address = text.trim();
    if (address.length < 2) return refuse(say("address.prompt"));
    const found = await bank().searchAddresses(address);
    setPlaces(found.slice(0, PLACES_OFFERED));
    // It is read back, since the fault may be in what the phone heard.
    if (found.length === 0) return refuse(say("address.notFound", { address }));
    Keyboard.dismiss();
    retellPage();
  }

  const results = places.map((place, index): IAction => ({
    id: `place.${index}`,
    label: spokenAddress(language, [place.name, place.locality].filter(Boolean).join(", ")),
    icon: "map-marker",
    position: index + 1,
    commands: places.length === 1 ? ["choose", "yes"] : undefined,
    run: () => {
      choosePlace(place);
      navigation.goBack();
    },
  }));
  const message =
    places.length > 0 ? say("address.found", { count: places.length }) : say("address.prompt");

  return (
    <Page
      script={{
        title: say("address.title"),
        message,
        help: say("address.prompt"),
        main: {
          id: "search",
          label: say("address.search"),
          icon: "magnify",
          mention: places.length > 0 ? "help" : "intro",
          run: () => search(query),
        },
        inline: results,
        onDictation: (text) => void perform("search", () => search(text)),
        onBack: navigation.goBack,
      }}
    >
      <Banner message={message} tone="accent" />
      <TextField
        label={say("address.field")}
        value={query}
        onChange={setQuery}
        onSubmit={() => void perform("search", () => search(query))}
      />
      {results.length > 0 && <ActionList actions={results} />}
    </Page>
  );
}
