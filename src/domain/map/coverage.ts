import { removeStorageError } from '../decimal';
import { toBasisKey, toSubstanceKey } from '../dose';
import { groupByKey } from '../groupByKey';
import type { AmountUnit } from '../records/fields';
import type { Session } from '../records/session';
import { convertAmount } from '../units';

import { getSite, getSiteKey } from './sites';
import type { TreatedPoint } from './treatedPoints';

/** Doses of different substances, or in units that do not convert, are never added together. */
export interface DoseTotal {
  /** The newest session of the total, which names its substance. */
  session: Session;
  substanceKey: string;
  amount: number;
  unit: AmountUnit;
}

export interface SiteCoverage {
  latest: TreatedPoint;
  sessionCount: number;
  pointCount: number;
  doseTotals: DoseTotal[];
  /** Some points have no known dose, so `doseTotals` is a lower bound. */
  hasUnknownDoses: boolean;
}

function getSubstanceKey(session: Session): string {
  const name = session.substance ?? session.productName ?? session.treatmentTypeId;
  return `${toSubstanceKey(name)}:${toBasisKey(session.doseBasis)}`;
}

/** Binary addition leaves an error in the last digits. Decimal addition is too slow for a year. */
function removeSumError(total: DoseTotal): DoseTotal {
  return { ...total, amount: removeStorageError(total.amount) };
}

function addDose(totals: DoseTotal[], session: Session, amount: number, unit: AmountUnit): void {
  const substanceKey = getSubstanceKey(session);
  for (const total of totals) {
    if (total.substanceKey !== substanceKey) continue;
    const convertedAmount = unit === total.unit ? amount : convertAmount(amount, unit, total.unit);
    if (convertedAmount === undefined) continue;
    total.amount += convertedAmount;
    return;
  }
  totals.push({ session, substanceKey, amount, unit });
}

/** A session whose points are all in one site put its whole dose there. */
function getDoseInSite(session: Session, sitePoints: readonly TreatedPoint[]) {
  if (sitePoints.length === session.points.length && session.dose !== undefined) {
    return { amount: session.dose, isComplete: true };
  }
  return {
    amount: sitePoints.reduce((sum, { point }) => sum + (point.dose ?? 0), 0),
    isComplete: sitePoints.every(({ point }) => point.dose !== undefined),
  };
}

/** The coverage of each treated site, by site key. */
export function calculateCoverage(
  treatedPoints: readonly TreatedPoint[],
): Map<string, SiteCoverage> {
  const coverageBySite = new Map<string, SiteCoverage>();
  const pointsBySite = groupByKey(treatedPoints, ({ point }) => getSiteKey(getSite(point)));
  for (const [siteKey, sitePoints] of pointsBySite) {
    const pointsBySession = groupByKey(sitePoints, ({ session }) => session);
    const doseTotals: DoseTotal[] = [];
    let hasUnknownDoses = false;
    for (const [session, sessionPoints] of pointsBySession) {
      if (session.doseUnit === 'none') continue;
      const { amount, isComplete } = getDoseInSite(session, sessionPoints);
      if (amount > 0) addDose(doseTotals, session, amount, session.doseUnit);
      if (!isComplete) hasUnknownDoses = true;
    }
    coverageBySite.set(siteKey, {
      latest: sitePoints[0],
      sessionCount: pointsBySession.size,
      pointCount: sitePoints.length,
      doseTotals: doseTotals.map(removeSumError),
      hasUnknownDoses,
    });
  }
  return coverageBySite;
}
