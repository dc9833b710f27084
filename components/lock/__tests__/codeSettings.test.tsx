import { screen } from "@testing-library/react-native";
import { button, enterCode, heading, openApp, restart, tap } from "@/test/app";
import { storedData, wholeStorage } from "@/test/phone";

describe("setting a code", () => {
  beforeEach(async () => {
    await openApp("/settings");
    await tap("Set a code");
  });

  test("entered twice, it locks the next launch", async () => {
    await enterCode("0472", "0472");
    expect(button("Change code")).toBeOnTheScreen();
    await restart();
    expect(heading("Enter your secret code")).toBeOnTheScreen();
  });

  test("storage never holds the code itself", async () => {
    await enterCode("0472", "0472");
    const { lockHash, lockSalt } = await storedData("settings");
    const rest = JSON.stringify(await wholeStorage())
      .replace(lockHash, "")
      .replace(lockSalt, "");
    expect(lockHash).toMatch(/^[0-9a-f]{64}$/);
    expect(rest).not.toContain("0472");
  });

  test("two codes that differ set nothing", async () => {
    await enterCode("0472", "0473");
    expect(screen.getByRole("alert")).toHaveTextContent(/didn't match/);
    expect(await storedData("settings")).toMatchObject({ lockHash: null });
  });
});

describe("with a code set", () => {
  beforeEach(async () => {
    await openApp("/", { code: "0472" });
    await enterCode("0472");
    await tap("Settings");
  });

  test("a changed code is the one that unlocks", async () => {
    await tap("Change code");
    await enterCode("0472", "9000", "9000");
    await restart();
    await enterCode("9000");
    expect(heading("Today")).toBeOnTheScreen();
  });

  test("the same code set again gets another hash", async () => {
    const { lockHash } = await storedData("settings");
    await tap("Change code");
    await enterCode("0472", "0472", "0472");
    expect((await storedData("settings")).lockHash).not.toBe(lockHash);
  });

  test("a removed code no longer locks", async () => {
    await tap("Remove code");
    await enterCode("0472");
    await restart();
    expect(heading("Today")).toBeOnTheScreen();
  });

  test.each(["Change code", "Remove code"])(
    "%s has the same limit on tries",
    async (task) => {
      await tap(task);
      await enterCode("1111".repeat(5));
      expect(button("0")).toBeDisabled();
    },
  );
});
