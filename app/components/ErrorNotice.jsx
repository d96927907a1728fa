import { useTranslation } from "react-i18next";
import { errorMessage } from "../utils/errorMessage";
import Notice from "./Notice";

export default function ErrorNotice({ error }) {
  const { t } = useTranslation();
  return error ? <Notice tone="danger" message={errorMessage(error, t)} /> : null;
}
