// What the import may hand to its second thread. Only the thread that does a job loads its code.
export { buildNearestTable } from "@server/routing/nearestTable";

export { buildSideParts } from "./sideParts";
