import DeviceAdmin from "./DeviceAdmin";

export const deviceAdminRoutes = [
  { name: "DeviceAdmin", component: DeviceAdmin, path: "screens/:id/admin" },
];
