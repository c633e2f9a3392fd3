import { registerRootComponent } from "expo";
import { checkApiUrl } from "@/lib/api/api-url";
import { GoogleMap } from "@/lib/device/GoogleMap";
import { createPhoneServices } from "@/lib/device/phone-services";
import { Root } from "@/Root";

const apiUrl = checkApiUrl(process.env.EXPO_PUBLIC_API_URL);
const device = { ...createPhoneServices(apiUrl), Map: GoogleMap };

registerRootComponent(() => <Root device={device} />);
