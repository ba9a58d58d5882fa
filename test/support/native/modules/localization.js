/** The phone's language settings: `languageTags` in the user's order, and `uses24hourClock`. */
export function createLocalizationStub() {
  function describeLocale(languageTag) {
    const { language, region = null } = new Intl.Locale(languageTag);
    return { languageTag, languageCode: language, regionCode: region };
  }

  const stub = {
    languageTags: ['en-GB'],
    uses24hourClock: true,
    createModules() {
      const ExpoLocalization = {
        getLocales: () => stub.languageTags.map(describeLocale),
        getCalendars: () => [{ calendar: 'gregory', uses24hourClock: stub.uses24hourClock }],
      };
      return { expoModules: { ExpoLocalization } };
    },
  };
  return stub;
}
