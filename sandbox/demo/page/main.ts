import type { IStandInState } from "../standIn/standInTypes";
import { connectControl, refreshControl, type IControl } from "./control";
import { MACHINE_CONTROLS, machineDisplay } from "./machineControls";
import { drawMap, loadAtms } from "./map";
import { byId, findPhone, frame, sandbox, setText, showNotice } from "./page";
import { describeActivity, mendAtms, STREET_CONTROLS } from "./streetControls";
import { addToTranscript } from "./transcript";

const REFRESH_MS = 100;
const LISTENING_PATIENCE_MS = 3000;

let unheardTimer: number | undefined;

async function openFromBankingApp(): Promise<void> {
  frame.src = await sandbox.shortcutLink();
}

async function startOver(): Promise<void> {
  await mendAtms();
  // The phone saves itself as it closes, so it must go before its storage does.
  frame.remove();
  localStorage.clear();
  sessionStorage.clear();
  location.reload();
}

function sayTypedText(submission: SubmitEvent): void {
  submission.preventDefault();
  const field = byId<HTMLInputElement>("utterance");
  if (!findPhone()?.interrupt(field.value)) return;
  field.value = "";
  // Words that the app would not listen to must not be heard at its next question.
  clearTimeout(unheardTimer);
  unheardTimer = window.setTimeout(() => {
    if (findPhone()?.takeBack()) showNotice("The app was not listening.");
  }, LISTENING_PATIENCE_MS);
}

function describeVoice({ isSpeaking, isListening }: IStandInState): string {
  if (isListening) return "Listening";
  return isSpeaking ? "Speaking" : "Quiet";
}

async function describeRegion(): Promise<void> {
  const { isDemoTown } = await sandbox.service();
  byId("town").textContent = isDemoTown ? ", and so is the town" : ", but the streets are real";
  byId("credit").hidden = isDemoTown;
}

const CONTROLS: IControl[] = [
  ...STREET_CONTROLS,
  ...MACHINE_CONTROLS,
  { button: byId("shortcut"), act: openFromBankingApp },
  { button: byId("restart"), act: startOver },
];

function refresh(): void {
  const state = findPhone()?.state();
  if (!state) return;
  for (const control of CONTROLS) refreshControl(control, state);
  setText(byId("activity"), describeActivity(state));
  setText(byId("voice-state"), describeVoice(state));
  setText(byId("machine-screen"), machineDisplay(state).screen);
  drawMap(state);
}

window.onPhoneEvent = addToTranscript;
CONTROLS.forEach(connectControl);
byId("say").addEventListener("submit", sayTypedText);
setInterval(refresh, REFRESH_MS);
void describeRegion();
void loadAtms();
