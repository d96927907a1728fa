import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { id } from "date-fns/locale/id";
import { it } from "date-fns/locale/it";
import { ja } from "date-fns/locale/ja";
import { ko } from "date-fns/locale/ko";
import { ptBR } from "date-fns/locale/pt-BR";
import { ru } from "date-fns/locale/ru";
import { vi } from "date-fns/locale/vi";
import { zhCN } from "date-fns/locale/zh-CN";
import { zhTW } from "date-fns/locale/zh-TW";

const BY_LANGUAGE = {
  ko,
  ja,
  "zh-Hans": zhCN,
  "zh-Hant": zhTW,
  es,
  fr,
  de,
  it,
  "pt-BR": ptBR,
  ru,
  vi,
  id,
};
const SUNDAY_FIRST_ENGLISH = ["US", "CA", "PH", "IN"];

export function dateLocaleFor(language, region) {
  return BY_LANGUAGE[language] ?? (SUNDAY_FIRST_ENGLISH.includes(region ?? "US") ? enUS : enGB);
}
