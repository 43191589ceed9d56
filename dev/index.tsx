import "./panel/panel.css";

import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { Root } from "@/components/shell/Root";

import { Panel } from "./panel/Panel";
import { standIns } from "./standIns";

function Workbench(): ReactNode {
  return (
    <div className="workbench">
      <Panel />
      <div className="phone">
        <Root services={standIns} />
      </div>
    </div>
  );
}

registerRootComponent(Workbench);
