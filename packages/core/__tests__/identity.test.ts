import fc from "fast-check";
import {
  commentField,
  emailField,
  nameField,
  newPasswordField,
  phoneField,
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

  test.each(["", "ana", "ana@example", "a na@example.com", "a@example.com\nbcc:b@example.com"])(
    "typed as %j is refused",
    (typed) => expect(outcome(emailField, typed)).toEqual(problem("name@example.com")),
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
    "tel:+46701740605",
  ])("typed as %j is +46701740605", (typed) => {
    expect(outcome(phoneField, typed)).toBe("+46701740605");
  });

  test("keeps a zero that belongs to it", () => {
    expect(outcome(phoneField, "+39 02 1234 5678")).toBe("+390212345678");
    expect(outcome(phoneField, "+1 (202) 555-0142")).toBe("+12025550142");
  });

  test.each([
    ["0701740605", "country code"],
    ["(202) 555-0142", "country code"],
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
