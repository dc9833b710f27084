import * as v from "valibot";
import { LANGUAGES } from "@/constants/languages";

export const LONGEST_QUESTION = 500;

/** Anything but white space and the zero-width characters that pasting brings. */
const VISIBLE = /[^\s\u200b-\u200f\u2060]/;

/** Each message is a cause, which the server returns and the app translates. */
export const questionSchema = v.pipe(
  v.string("question_not_text"),
  v.trim(),
  v.regex(VISIBLE, "question_blank"),
  v.maxLength(LONGEST_QUESTION, "question_too_long"),
);

export const askRequestSchema = v.object(
  {
    question: questionSchema,
    language: v.picklist(LANGUAGES, "language_unsupported"),
  },
  "field_missing",
);

/** All that leaves the phone in the body of `POST /ask`. */
export type AskRequest = v.InferOutput<typeof askRequestSchema>;
