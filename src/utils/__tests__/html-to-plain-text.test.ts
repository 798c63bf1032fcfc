import { convertHtmlToPlainText } from "../html-to-plain-text";

it.each([
  ['&copy; <a href="https://example.org">Survey&nbsp;Office</a>', "© Survey Office"],
  ["North<br/>South", "North South"],
  ["&#169; &#xA9;", "© ©"],
  ["Slope < 5 & > 2", "Slope < 5 & > 2"],
  ["&#99999999; &constructor;", "&#99999999; &constructor;"],
])("converts %s to %s", (html, expectedText) => {
  expect(convertHtmlToPlainText(html)).toBe(expectedText);
});
