import { normaliseCode } from "@copita/validators/code";
import { subDays } from "date-fns/subDays";
import fc from "fast-check";
import { describe, expect } from "vitest";
import { signInCodeIn } from "../../../../../dev/stand-ins/server/mailbox";
import { addCode, addTradeShow } from "../fixtures/codes";
import { atOnce, type Client, createClient } from "../support/client";
import { test } from "../support/test";
import type { TestApi } from "../support/test-api";

const YESTERDAY = subDays(new Date(), 1);

function redeem(member: Client, code = "WELCOME") {
  return member.post("/codes/redeem", { code });
}

async function offersOf(member: Client) {
  return (await member.get("/me/offers")).body;
}

describe("a code", () => {
  test.for(["welcome", " Wel come ", "WEL-COME", "ＷＥＬＣＯＭＥ"])(
    "typed as '%s' starts its offer",
    async (typed, { api, member }) => {
      await addCode(api.services, {
        code: "WELCOME",
        offer: "A tasting glass",
      });

      await redeem(member, typed);

      expect((await offersOf(member)).offers).toMatchObject([
        { offer: "A tasting glass" },
      ]);
    },
  );

  test("reads the same whatever separates its characters", () => {
    const codes = fc.stringMatching(/^[A-Z0-9]{4,30}$/);
    const separators = fc.constantFrom(
      "",
      " ",
      "-",
      "–",
      "\u00a0",
      "\u200b",
      "\n",
    );

    fc.assert(
      fc.property(codes, separators, (code, separator) => {
        expect(normaliseCode([...code.toLowerCase()].join(separator))).toBe(
          code,
        );
      }),
      { seed: 1 },
    );
  });

  test("for a trade show adds the show, once", async ({ api, member }) => {
    const show = await addTradeShow(api.services);
    for (const code of ["STAND1", "STAND2"]) {
      await addCode(api.services, {
        code,
        kind: "tradeshow",
        tradeShowId: show.id,
      });
      expect((await redeem(member, code)).body.tradeShow).toEqual(show);
    }

    expect((await offersOf(member)).tradeShows).toEqual([show]);
  });

  test("ends its offer when it expires, and leaves the show", async ({
    api,
    member,
  }) => {
    const show = await addTradeShow(api.services);
    const { expiresAt } = await addCode(api.services, {
      kind: "tradeshow",
      tradeShowId: show.id,
    });
    await redeem(member);

    api.setTime(expiresAt);

    expect(await offersOf(member)).toEqual({ offers: [], tradeShows: [show] });
  });

  test("gives nothing to a member who has not used it", async ({
    api,
    member,
  }) => {
    await addCode(api.services);

    await redeem(member);

    expect((await offersOf(await api.member())).offers).toEqual([]);
  });

  test("gives its last use to one of 16 members", async ({ api }) => {
    await addCode(api.services, { maxUses: 5, uses: 4 });
    const members = await atOnce(16, () => api.member());

    const replies = await atOnce(16, (index) => redeem(members[index]));

    expect(replies.map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(15).fill(410),
    ]);
    expect(
      (await Promise.all(members.map(offersOf))).flatMap(
        ({ offers }) => offers,
      ),
    ).toHaveLength(1);
  });
});

describe("the refusal", () => {
  test("of an unknown code says so", async ({ member }) => {
    expect((await redeem(member)).body.message).toBe(
      "We don't know that code. Check the spelling.",
    );
  });

  test("of a code already used comes before expired and used up", async ({
    api,
    member,
  }) => {
    const { expiresAt } = await addCode(api.services, { maxUses: 1 });
    await redeem(member);
    api.setTime(expiresAt);

    expect((await redeem(member)).body.message).toBe(
      "You have already used that code.",
    );
  });

  test("of an expired code comes before used up", async ({ api, member }) => {
    await addCode(api.services, { expiresAt: YESTERDAY, maxUses: 1, uses: 1 });

    expect((await redeem(member)).body.message).toBe("That code has expired.");
  });

  test("of a code with no use left says so", async ({ api, member }) => {
    await addCode(api.services, { maxUses: 1, uses: 1 });

    expect((await redeem(member)).body.message).toBe(
      "That code has been used up.",
    );
  });
});

describe("guessing", () => {
  test("20 unknown codes makes even a real one wait", async ({
    api,
    member,
  }) => {
    await addCode(api.services);

    await atOnce(20, (index) => redeem(member, `GUESS${index}`));

    expect((await redeem(member)).status).toBe(429);
  });

  test("does not count a real code", async ({ api, member }) => {
    await addCode(api.services);
    await atOnce(19, (index) => redeem(member, `GUESS${index}`));

    await redeem(member);

    expect((await redeem(member, "ANOTHER")).status).toBe(404);
  });
});

describe("at sign-up", () => {
  async function signUpWith(api: TestApi, promoCode: string) {
    const email = "taster@example.com";
    await api.stranger.post("/auth/code", { email });
    const { body } = await api.stranger.post("/auth/verify", {
      email,
      code: signInCodeIn(api.mailbox.sentTo(email)[0]),
      displayName: "Robin",
      birthDate: "1990-04-23",
      country: "GB",
      promoCode,
    });
    return body;
  }

  test("a referral code starts its offer at once", async ({ api }) => {
    await addCode(api.services, { kind: "referral", offer: "A tasting glass" });

    const { token, promoMessage } = await signUpWith(api, "wel come");

    expect(promoMessage).toBe("Your offer is active: A tasting glass");
    expect((await offersOf(createClient(api.url, token))).offers).toHaveLength(
      1,
    );
  });

  test("a bad code is explained and does not block the account", async ({
    api,
  }) => {
    await addCode(api.services, { expiresAt: YESTERDAY });

    expect(await signUpWith(api, "WELCOME")).toMatchObject({
      isNewMember: true,
      promoMessage: expect.stringContaining("That code has expired."),
    });
  });

  test("an empty field is no code", async ({ api }) => {
    expect(await signUpWith(api, " ")).not.toHaveProperty("promoMessage");
  });
});
