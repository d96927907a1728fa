import Statement from "./Statement";
import WorkResults from "./WorkResults";

export const artistRoutes = [
  { name: "WorkResults", component: WorkResults, path: "artist/works/:id" },
  { name: "Statement", component: Statement, path: "artist/statements/:id" },
];
