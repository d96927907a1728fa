import GroupDetail from "../groups/GroupDetail";
import GroupEditor from "../groups/GroupEditor";
import ScheduleDay from "../schedules/ScheduleDay";
import ScheduleEditor from "../schedules/ScheduleEditor";
import ScheduleWeek from "../schedules/ScheduleWeek";
import Pair from "./Pair";
import ScreenDetail from "./ScreenDetail";

export const screenRoutes = [
  { name: "Pair", component: Pair, path: "pair" },
  { name: "ScreenDetail", component: ScreenDetail, path: "screens/:id" },
  { name: "GroupDetail", component: GroupDetail, path: "groups/:id" },
  { name: "GroupEditor", component: GroupEditor, path: "edit-group" },
  { name: "ScheduleWeek", component: ScheduleWeek, path: "schedules/:targetType/:targetId" },
  { name: "ScheduleDay", component: ScheduleDay, path: "schedules/:targetType/:targetId/day" },
  {
    name: "ScheduleEditor",
    component: ScheduleEditor,
    path: "schedules/:targetType/:targetId/entry",
  },
];
