import { enGB, registerTranslation } from "react-native-paper-dates";

/** Day-first dates and a 24-hour clock, as everywhere else in the app. */
export const DATE_PICKER_LOCALE = "en-GB";

registerTranslation(DATE_PICKER_LOCALE, enGB);
