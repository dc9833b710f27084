import AsyncStorage from "@react-native-async-storage/async-storage";
import { hashCode } from "@/platform/codeHash";
import { readSavedData } from "@/storage/savedData";
import version1 from "./version1.json";

test("data stored as version 1 opens whole", async () => {
  for (const [kind, data] of Object.entries(version1)) {
    await AsyncStorage.setItem(
      `petalhop.${kind}`,
      JSON.stringify({ version: 1, data }),
    );
  }
  expect(await readSavedData()).toEqual({ status: "read", data: version1 });
});

test("a code hashed for version 1 still matches", async () => {
  expect(await hashCode("0472", "salt")).toBe(
    "f7d13d3be2ec5c2ecfd1c4364d738dbb705450db9a9fbc8949b4640ff30b3975",
  );
});
