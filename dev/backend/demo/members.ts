import { foldText } from "@copita/common/fold";
import type { Aroma } from "@copita/validators/aroma";
import type { User } from "@copita/validators/user";
import { subMonths } from "date-fns/subMonths";
import {
  insertUser,
  type NewUser,
  readUser,
} from "@/controllers/accounts/users.controller";
import type { Services } from "@/services";
import { MEMBER_LOGIN, MODERATOR_LOGIN } from "./logins";

export interface DemoMembers {
  /** Signs in as member@example.com. */
  sam: User;
  /** Signs in as moderator@example.com. */
  moderator: User;
  /** Fourteen members with tastes. The first nine share theirs. */
  others: User[];
}

type Person = Omit<NewUser, "birthDate">;
type Taster = [displayName: string, country: string, taste: Aroma];

const SAM: Person = {
  email: MEMBER_LOGIN,
  displayName: "Sam",
  country: "GB",
  taste: { peaty: 4, smoky: 5, woody: 3, fruity: 2, spicy: 2, sweet: 1 },
  shareTaste: true,
};

const MODERATOR: Person = {
  email: MODERATOR_LOGIN,
  displayName: "Morgan",
  country: "US",
  taste: { sweet: 4, woody: 4, spicy: 3, nutty: 2 },
  role: "moderator",
};

const SHARING_TASTERS: Taster[] = [
  ["Isla", "GB", { peaty: 5, smoky: 5, woody: 2, citrus: 1 }],
  ["Mateo", "MX", { smoky: 4, herbal: 5, citrus: 3, spicy: 2 }],
  ["Priya", "GB", { floral: 5, citrus: 4, herbal: 4, spicy: 1 }],
  ["Marcus", "US", { sweet: 5, woody: 4, spicy: 3, nutty: 2 }],
  ["Amélie", "FR", { fruity: 5, floral: 3, woody: 3, nutty: 3 }],
  ["Kenji", "JP", { floral: 3, fruity: 4, woody: 3, smoky: 1 }],
  ["Zoë", "NL", { citrus: 5, herbal: 3, floral: 2 }],
  ["Andre", "JM", { fruity: 5, sweet: 4, spicy: 3, woody: 1 }],
  ["Niamh", "IE", { fruity: 4, nutty: 4, sweet: 3, spicy: 2 }],
];

const PRIVATE_TASTERS: Taster[] = [
  ["Søren", "DK", { herbal: 5, spicy: 4, citrus: 2 }],
  ["Grace", "CA", { spicy: 5, woody: 4, sweet: 2 }],
  ["Tomás", "ES", { nutty: 5, fruity: 4, sweet: 3, woody: 3 }],
  ["Hannah", "DE", { herbal: 4, floral: 4, fruity: 2 }],
  ["Callum", "GB", { peaty: 3, smoky: 3, sweet: 3, fruity: 3 }],
];

const OTHERS = [
  ...SHARING_TASTERS.map((taster) => ({
    ...personOf(taster),
    shareTaste: true,
  })),
  ...PRIVATE_TASTERS.map(personOf),
];

export const DEMO_EMAILS = [SAM, MODERATOR, ...OTHERS].map(
  ({ email }) => email,
);

export async function seedDemoMembers(
  services: Services,
): Promise<DemoMembers> {
  return {
    sam: await addPerson(services, SAM),
    moderator: await addPerson(services, MODERATOR),
    others: await Promise.all(
      OTHERS.map((person) => addPerson(services, person)),
    ),
  };
}

function personOf([displayName, country, taste]: Taster): Person {
  const email = `${foldText(displayName)}@demo.example.com`;
  return { email, displayName, country, taste };
}

async function addPerson({ db, now }: Services, person: Person): Promise<User> {
  const id = await insertUser(db, {
    ...person,
    birthDate: "1986-05-17",
    createdAt: subMonths(now(), 14),
  });
  return readUser(db, id);
}
