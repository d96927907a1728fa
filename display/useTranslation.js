import { createContext } from "preact";
import { useContext, useEffect, useState } from "preact/hooks";

export const Language = createContext(null);

/** Words arrive a moment after the picture, which never waits for them. */
export function useTranslation() {
  const language = useContext(Language);
  const [{ t }, setWords] = useState({ t: () => "" });

  useEffect(() => {
    let current = true;
    import("./translator.js")
      .then(({ translatorFor }) => translatorFor(language))
      .then((translate) => current && setWords({ t: translate }));
    return () => {
      current = false;
    };
  }, [language]);

  return t;
}
