import { profileForm, vehicleForm } from "../../src/components/form/schemas";
import { likelyAddress } from "../../src/components/form/likelyAddress";
import { money } from "../../src/wording/quantities";

test.each([
  ["ana@gmial.com", "ana@gmail.com"],
  [" Ana@Gmail.con ", "ana@gmail.com"],
  ["ana@gmail.cm", "ana@gmail.com"],
  ["ana@hotmial.se", "ana@hotmail.se"],
  ["b&b@bücher.con", "b&b@bücher.com"],
])("%s is taken for a slip of %s", (typed, meant) => expect(likelyAddress(typed)).toBe(meant));

test.each([
  "ana@gmail.com",
  "ana@sapo.pt",
  "ana@uol.com.br",
  "ana@live.se",
  "b&b@example.com",
  "ana@bücher.example",
  "ana@example.xn--p1ai",
  "ana@gm",
])("%s is left alone", (typed) => expect(likelyAddress(typed)).toBeNull());

test.each(["1,000", "1 000", "1.000"])("a capacity of %s is 1,000 kg", (typed) =>
  expect(vehicleForm.shape.capacityKg.parse(typed)).toBe(1000),
);

test("a number stored under the old rule doesn't stop other edits, but can't be newly typed", () => {
  const stored = { email: "ana@example.com", phone: "+4670174060" };
  const values = { ...stored, name: "Ana", photoUrl: "me.jpg", password: "", currentPassword: "" };
  expect(profileForm(stored).safeParse(values).success).toBe(true);
  expect(profileForm({ ...stored, phone: "+46701740605" }).safeParse(values).success).toBe(false);
});

test.each([
  [12.5, "EUR", "€12.50"],
  [1120, "JPY", "¥1,120"],
  [140.4, "JPY", "¥140"],
  [1_250_000, "IDR", "IDR\u00a01,250,000"],
  [2.5, "KWD", "KWD\u00a02.50"],
])("%d %s shows as %s", (amount, currency, shown) => expect(money(amount, currency)).toBe(shown));
