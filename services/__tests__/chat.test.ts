import { withAnswer, withQuestion } from "@/services/chat";

const message = (id) => ({
  id,
  role: "user",
  text: id,
  status: "queued",
  createdAt: 0,
});

test("an answer goes right under its own question", () => {
  const chat = withAnswer(
    [message("first"), message("second")],
    "first",
    message("answer"),
  );
  expect(chat.map(({ id }) => id)).toEqual(["first", "answer", "second"]);
});

test("the 201st message pushes the oldest out", () => {
  const full = Array.from({ length: 200 }, (_, index) => message(`${index}`));
  expect(withQuestion(full, message("new"))).toEqual([
    ...full.slice(1),
    message("new"),
  ]);
});
