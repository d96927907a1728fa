import "intl-pluralrules";
import { createInstance } from "i18next";
import { DEFAULT_LANGUAGE, chooseLanguage } from "../../core/languages.js";
import { appStrings } from "../../locales/app.js";
import { createStoredState } from "./storedState";

/**
 * The interface language: the device's until one is chosen. The account is told of it, so that
 * mail and walls speak it too.
 */
export function createLanguage(services) {
  const { session, locale } = services;
  const store = createStoredState({
    name: "language",
    version: 1,
    initial: { chosen: null, unsaved: false },
  });
  const i18n = createInstance();

  async function saveToAccount() {
    const { chosen, unsaved } = store.getState();
    if (!unsaved || !session.store.getState().token) return;
    // A failure leaves it unsaved, to be tried when the account is next refreshed.
    const user = await services.api.patch("/me", { locale: chosen }).catch(() => null);
    if (user && store.getState().chosen === chosen) store.setState({ unsaved: false });
  }

  function resetToDeviceLanguage() {
    store.setState({ chosen: null, unsaved: false });
    i18n.changeLanguage(chooseLanguage(locale.languageTags));
  }

  return {
    i18n,
    async choose(chosen) {
      store.setState({ chosen, unsaved: true });
      await i18n.changeLanguage(chosen);
      await saveToAccount();
    },
    adopt(accountLanguage) {
      store.setState({ chosen: accountLanguage, unsaved: false });
      return i18n.changeLanguage(accountLanguage);
    },
    async restore() {
      await store.persist.rehydrate();
      await i18n.init({
        lng: store.getState().chosen ?? chooseLanguage(locale.languageTags),
        fallbackLng: DEFAULT_LANGUAGE,
        load: "currentOnly",
        resources: Object.fromEntries(
          Object.entries(appStrings).map(([language, translation]) => [language, { translation }]),
        ),
        // React draws text as text, so escaping would only show entities to the reader.
        interpolation: { escapeValue: false },
      });
    },
    start() {
      // Subscribed first, so that one account's unsaved choice is never saved to the next.
      const unsubscribeReset = session.onAccountExit(resetToDeviceLanguage);
      const unsubscribeSave = session.store.subscribe(saveToAccount);
      return () => {
        unsubscribeReset();
        unsubscribeSave();
      };
    },
  };
}
