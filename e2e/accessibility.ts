import AxeBuilder from '@axe-core/playwright';

export const DEV_PANEL_HANDLE = '[data-testid="dev-panel-handle"]';

/** Lists axe's serious and critical findings. `ruleIds` limits the run to those rules. */
export async function findSeriousViolations(page, ruleIds = undefined) {
  const axe = new AxeBuilder({ page })
    .exclude(DEV_PANEL_HANDLE)
    .options({ resultTypes: ['violations'] })
    .setLegacyMode();
  const { violations } = await (ruleIds ? axe.withRules(ruleIds) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}
