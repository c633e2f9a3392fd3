import type { Services } from "@/services";
import { accountRoutes } from "./account.routes";
import { signInRoutes } from "./sign-in.routes";
import { catalogCareRoutes } from "./catalog-care.routes";
import { catalogRoutes } from "./catalog.routes";
import { cellarRoutes } from "./cellar.routes";
import { cellarImportRoutes } from "./cellar-import.routes";
import { cocktailsRoutes } from "./cocktails.routes";
import { codesRoutes } from "./codes.routes";
import { giftRecipientsRoutes } from "./gift-recipients.routes";
import { giftsRoutes } from "./gifts.routes";
import { healthRoutes } from "./health.routes";
import { meRoutes } from "./me.routes";
import { mediaRoutes } from "./media.routes";
import { membersRoutes } from "./members.routes";
import { nearbyRoutes } from "./nearby.routes";
import { pagesRoutes } from "./pages.routes";
import { pushRoutes } from "./push.routes";
import { reportQueueRoutes } from "./report-queue.routes";
import { reviewsRoutes } from "./reviews.routes";
import { rewardsRoutes } from "./rewards.routes";
import { safetyRoutes } from "./safety.routes";
import { scansRoutes } from "./scans.routes";
import { spiritPageRoutes } from "./spirit-page.routes";
import { suggestionsRoutes } from "./suggestions.routes";
import type { Router } from "./router";

type Routes = (services: Services) => Router;

export const PUBLIC_ROUTERS: Routes[] = [
  healthRoutes,
  signInRoutes,
  pagesRoutes,
];

export const MEMBER_ROUTERS: Routes[] = [
  meRoutes,
  accountRoutes,
  mediaRoutes,
  catalogRoutes,
  spiritPageRoutes,
  scansRoutes,
  suggestionsRoutes,
  cellarImportRoutes,
  cellarRoutes,
  reviewsRoutes,
  rewardsRoutes,
  giftRecipientsRoutes,
  giftsRoutes,
  membersRoutes,
  safetyRoutes,
  codesRoutes,
  pushRoutes,
  cocktailsRoutes,
  nearbyRoutes,
  reportQueueRoutes,
  catalogCareRoutes,
];
