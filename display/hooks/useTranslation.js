import { createContext } from "preact";
import { useContext, useEffect, useState } from "preact/hooks";
import { lazily } from "../lazily.js";

/** Null until the first picture is up, so that the picture never waits for words. */
export const Language = createContext(null);

export function useTranslation() {
  const language = useContext(Language);
  const [{ t }, setWords] = useState({ t: () => "" });

  useEffect(() => {
    if (!language) return undefined;
    let current = true;
    lazily(import("./translator.js"))
      .then(({ translatorFor }) => translatorFor(language))
      .then((translate) => current && setWords({ t: translate }));
    return () => {
      current = false;
    };
  }, [language]);

  return t;
}
