import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { heading, openApp, tap, text } from "@/test/app";
import { phoneSpeaks } from "@/test/phone";

test.each(["/ask", "/learn", "/paywall"])(
  "Need help now? opens it from %s",
  async (url) => {
    await openApp(url, { daysIn: 3 });
    await tap("Need help now?");
    expect(heading("Tell a trusted adult now")).toBeOnTheScreen();
  },
);

test.each([
  ["en-NO", "Ambulance: call 113", "tel:113"],
  ["en-DK", "BørneTelefonen: call 116 111", "tel:116111"],
  ["en-GB", "Childline: call 0800 1111", "tel:08001111"],
  ["en-AU", "Emergency: call 000", "tel:000"],
])("a phone in %s offers %s", async (tag, label, url) => {
  phoneSpeaks(tag);
  Linking.openURL.mockResolvedValueOnce();
  await openApp("/help");
  await tap(label);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test("a number cannot be split over two lines", async () => {
  await openApp("/help");
  expect(screen.getByText(/^Childline/).props.children).toContain(
    "0800\u00a01111",
  );
});

test("elsewhere it points to the local emergency number", async () => {
  phoneSpeaks("en-IN");
  await openApp("/help");
  expect(
    text(/your local emergency number \(112 in Europe\)/),
  ).toBeOnTheScreen();
});

test("a device that cannot call says to dial on a phone", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("no dialler"));
  await openApp("/help");
  await tap(/^Childline/);
  expect(screen.getByRole("alert")).toHaveTextContent(
    /Dial the number on a phone/,
  );
});
