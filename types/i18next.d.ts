import "i18next";

import type { Table } from "@/language/table";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Table };
  }
}
