import fc from "fast-check";
import { getCountries, getExampleNumber, isValidPhoneNumber } from "libphonenumber-js/max";
import examples from "libphonenumber-js/mobile/examples";
import {
  commentField,
  emailField,
  nameField,
  newPasswordField,
  phoneField,
  phoneFieldKeeping,
  photoField,
  resetCodeField,
} from "../src";
import { holds, outcome, problem } from "./support";

describe("an e-mail address", () => {
  test.each([
    " Ana@Example.COM ",
    "\u202aana@example.com\u202c\n",
    "ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ",
    "mailto:ana@example.com",
  ])("typed as %j is ana@example.com", (typed) => {
    expect(outcome(emailField, typed)).toBe("ana@example.com");
  });

  test("keeps dots, tags and apostrophes", () => {
    expect(outcome(emailField, "z.o'b+taxi@example.com")).toBe("z.o'b+taxi@example.com");
    expect(outcome(emailField, "o’brien@example.com")).toBe("o'brien@example.com");
  });

  test.each(["b&b@example.com", "ana@bücher.example", "ana@example.xn--p1ai", "ana@डाटा१.भारत"])(
    "%s is valid",
    (email) => expect(outcome(emailField, email)).toBe(email),
  );

  test.each([
    "",
    "ana",
    "a..na@example.com",
    "a@b@example.com",
    "a,b@example.com",
    "ana@example..com",
    "ana@192.0.2.1",
    "ana@example.c0m",
    "ana@example.com»",
    "ana@example",
    "a na@example.com",
    "a@example.com\nbcc:b@example.com",
  ])("typed as %j is refused", (typed) =>
    expect(outcome(emailField, typed)).toEqual(problem("name@example.com")),
  );
});

describe("a phone number", () => {
  test.each([
    "+46 70-174 06 05",
    "0046701740605",
    "00 46 70 174 06 05",
    "+46 (0)70 174 06 05",
    "+46 070 174 06 05",
    "(+46) 70 174 06 05",
    "(0046) 70.174.06.05",
    "+46 (70) 174–06–05",
    "+46\u00a070\u202f174\u201106\u201105",
    "\u202d+46 70 174 06 05\u202c",
    "＋４６７０１７４０６０５",
    "٠٠٤٦٧٠١٧٤٠٦٠٥",
    "+४६ ७० १७४ ०६ ०५",
    "+৪৬ ৭০ ১৭৪ ০৬ ০৫",
    "tel:+46701740605",
  ])("typed as %j is +46701740605", (typed) => {
    expect(outcome(phoneField, typed)).toBe("+46701740605");
  });

  test("is read in the digits of every script", () => {
    const spellings = Intl.supportedValuesOf("numberingSystem")
      .map((numberingSystem) =>
        (46701740605).toLocaleString("en", { numberingSystem, useGrouping: false }),
      )
      .filter((digits) => /^\p{Nd}+$/u.test(digits));
    expect(spellings.length).toBeGreaterThan(60);
    for (const digits of spellings) expect(outcome(phoneField, `+${digits}`)).toBe("+46701740605");
  });

  test("passes in every country, and cut short only where that is a real number too", () => {
    for (const country of getCountries()) {
      const { number } = getExampleNumber(country, examples);
      const short = Array.from(number, (_, length) => number.slice(0, length));
      expect(outcome(phoneField, number)).toBe(number);
      expect(short.filter((typed) => phoneField.safeParse(typed).success)).toEqual(
        short.filter((typed) => isValidPhoneNumber(typed)),
      );
    }
  });

  test("passes in a range that the tables don't know yet", () => {
    expect(outcome(phoneField, "+1 299 555 0142")).toBe("+12995550142");
  });

  test("that an account already has stays valid for it", () => {
    const field = phoneFieldKeeping("+4670174060");
    expect(outcome(field, "+46 70 174 06 0")).toBe("+4670174060");
    expect(outcome(field, "+46 70 174 06 1")).toEqual(problem("Check the digits"));
  });

  test("keeps a zero that belongs to it", () => {
    expect(outcome(phoneField, "+39 02 1234 5678")).toBe("+390212345678");
    expect(outcome(phoneField, "+1 (202) 555-0142")).toBe("+12025550142");
  });

  test.each([
    ["0701740605", "country code"],
    ["(202) 555-0142", "country code"],
    ["+46 70 174 06 0", "Check the digits"],
    ["+46 70 174 06 055", "Check the digits"],
    ["+46 70", "Check the digits"],
    ["+999 701740605", "Check the digits"],
    ["+46701740605 +46701740606", "Check the digits"],
    ["+1 202 555 0142 ext. 12", "extension"],
  ])("typed as %j is refused, naming %s", (typed, cause) => {
    expect(outcome(phoneField, typed)).toEqual(problem(cause));
  });
});

describe("a name", () => {
  test.each(["Zoë O'Brien", "Zoe\u0308", "李娜", "<b>Al</b>", "Al 👩‍👩‍👧", "علی\u200cرضا", "रवि"])(
    "%j is kept exactly, but for the spaces around it",
    (name) => expect(outcome(nameField, `\u00a0${name} `)).toBe(name),
  );

  test.each(["a", "😀", "é", "e\u0301"])("holds 2 to 60 of %j", (character) => {
    const times = (count) => outcome(nameField, character.repeat(count));
    expect(times(1)).toEqual(problem("at least 2"));
    expect(times(60)).toBe(character.repeat(60));
    expect(times(61)).toEqual(problem("at most 60"));
  });

  test.each(["  ", "\u200b\u200b", "\u3164\u3164", "\u202a \u202c", "❤\ufe0f"])(
    "%j shows too little",
    (name) => expect(outcome(nameField, name)).toEqual(problem("at least 2")),
  );

  test.each(["Al\0", "Al\ud83d"])("%j can't be saved", (name) => {
    expect(outcome(nameField, name)).toEqual(problem("can't be saved"));
  });
});

test("a comment keeps its lines, holds 500 characters, and is null when blank", () => {
  expect(outcome(commentField, "Door 2\nRing twice\n")).toBe("Door 2\nRing twice");
  expect(outcome(commentField, "x".repeat(501))).toEqual(problem("at most 500"));
  for (const blank of [undefined, null, "", " \n", "\u200b"]) {
    expect(outcome(commentField, blank)).toBeNull();
  }
});

test("a new password has 8 characters and a digit, and is never altered", () => {
  for (const weak of ["abc", "abcdefgh", "abcdef1", "😀😀😀😀1"]) {
    expect(outcome(newPasswordField, weak)).toEqual(problem("8 characters, including a digit"));
  }
  expect(outcome(newPasswordField, " Abcde1 ")).toBe(" Abcde1 ");
});

test.each([" 0123 4567\n", "0123-4567", "0123\u20114567", "０１２３４５６７", "٠١٢٣٤٥٦٧"])(
  "the reset code %j is 01234567",
  (typed) => expect(outcome(resetCodeField, typed)).toBe("01234567"),
);

test("a photo is one of the server's own uploads", () => {
  const own = "/uploads/0123456789abcdef.jpg";
  expect(outcome(photoField, own)).toBe(own);
  for (const other of ["", `https://example.com${own}`, `${own}\n`, "/uploads/../me.jpg"]) {
    expect(outcome(photoField, other)).toEqual({ problem: "Add a photo" });
  }
});

// The form cleans a field, and the server then cleans the result.
test("cleaning twice changes nothing", () => {
  const phone = fc.stringMatching(/^(\+|00)(1|39|44|46) ?(\(0\))?[0-9]{7,10}$/);
  const typed = fc.oneof(fc.string({ unit: "binary" }), fc.emailAddress(), phone);
  holds(
    fc.property(typed, (text) => {
      for (const field of [emailField, phoneField, nameField, commentField]) {
        const { success, data } = field.safeParse(text);
        if (success) expect(outcome(field, data)).toBe(data);
      }
    }),
  );
});
