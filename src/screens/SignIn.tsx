import Banner from "@components/Banner";
import Emblem from "@components/Emblem";
import Page from "@components/page/Page";
import type { IScript } from "@components/page/script";
import { standingActions } from "@components/page/standingActions";
import Prose from "@components/Prose";
import { signInWithBank, useSession } from "@state/account/session";
import { useLocalize } from "@state/localize";
import { returnToTrip } from "@state/trip/tripActions";
import { Column } from "@styles/primitives";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

import { useDemoNotice } from "./useDemoNotice";

export default function SignIn(): ReactElement {
  const say = useLocalize();
  const { status, notice: composeNotice } = useSession();
  const demoNotice = useDemoNotice();
  const notice = composeNotice?.();
  const purpose = say("signIn.purpose");
  // It stays true once signed in, or the welcome would be said again on the way to Home.
  const isSigningIn = status !== "signedOut";
  const script: IScript = {
    title: say("app.name"),
    message: isSigningIn ? say("signIn.underWay") : (notice ?? sentences(purpose, demoNotice)),
    stage: isSigningIn ? "signingIn" : notice?.text,
    help: purpose,
    main: {
      id: "signIn",
      label: say("signIn.action"),
      icon: "bank",
      commands: ["signIn", "yes"],
      run: signInWithBank,
    },
  };

  // Directions go on after a session has ended, so a missed one must be heard here too.
  function onRepeat(): void {
    returnToTrip();
    standingActions(script).repeat.run();
  }

  return (
    <Page script={{ ...script, onRepeat }}>
      {notice && <Banner message={notice} />}
      <Column flexGrow={1} alignItems="center" justifyContent="center" gap="$wide" padding="$small">
        <Emblem size={152} />
        <Prose variant="title" isCentred>
          {purpose.text}
        </Prose>
      </Column>
      {demoNotice && <Banner message={demoNotice} tone="accent" />}
    </Page>
  );
}
