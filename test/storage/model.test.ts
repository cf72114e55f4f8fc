import * as fc from "fast-check";

import { commands } from "./support/commands";
import { createSimulation } from "./support/simulation";
import { flushWrites } from "./support/testDevice";

const RUN_COUNT = Number(process.env.MODEL_RUNS ?? 500);
const SEED = Number(process.env.MODEL_SEED ?? 20270310);
const TIMEOUT_MS = 60_000 + 100 * RUN_COUNT;

jest.useFakeTimers();

test(
  "random labours with kills and storage faults match the reference model",
  async () => {
    const labours = fc.array(commands, { maxLength: 100, size: "max" });
    const property = fc.asyncProperty(labours, async (labour) => {
      const simulation = await createSimulation();
      for (const command of labour) {
        await command.run(simulation);
        simulation.assertInvariants();
        simulation.updateHistory();
      }

      // Once the faults stop, everything in memory must reach the disk.
      simulation.device.clearFaults();
      await flushWrites();
      expect(simulation.state.app.saving$.get()).toBe("saved");
      simulation.updateHistory();
      await simulation.relaunchApp("lost", "none");
      simulation.assertInvariants();
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);
