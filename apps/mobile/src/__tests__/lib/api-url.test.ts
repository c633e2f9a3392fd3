import { checkApiUrl } from "@/lib/api/api-url";

test.each(["http://api.example.com", undefined])(
  "the released app refuses the address %s",
  (address) => {
    expect(() => checkApiUrl(address)).toThrow("https://");
  },
);

test("a trailing slash is dropped from the server's address", () => {
  expect(checkApiUrl("https://api.example.com/")).toBe(
    "https://api.example.com",
  );
});
