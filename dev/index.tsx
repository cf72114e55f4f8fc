import { Platform } from "react-native";

import { startInBrowser } from "./browser/start";

if (Platform.OS === "web") {
  void startInBrowser();
} else {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would run on the web too.
  require("./phone/start");
}
