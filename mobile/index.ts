import { launch } from "@/app/launch";
import { createPhoneServices } from "@/services/phoneServices";

launch(createPhoneServices(process.env.EXPO_PUBLIC_SERVER_URL));
