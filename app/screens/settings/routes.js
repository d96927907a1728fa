import ChangePassword from "./ChangePassword";
import Credits from "./Credits";
import DeleteAccount from "./DeleteAccount";
import Language from "./Language";
import Privacy from "./Privacy";

export const settingsRoutes = [
  { name: "Language", component: Language, path: "settings/language" },
  { name: "ChangePassword", component: ChangePassword, path: "settings/password" },
  { name: "Privacy", component: Privacy, path: "settings/privacy" },
  { name: "Credits", component: Credits, path: "settings/credits" },
  { name: "DeleteAccount", component: DeleteAccount, path: "settings/delete-account" },
];
