import { DEFAULT_PRIVACY, type AudienceTopic, type GateRule, type Privacy } from "@messenger/contract";
import type { AudienceBases, ExceptionList } from "./tables";

export type Topic = AudienceTopic | "delivered";
export type MessageOutcome = "deliver" | "request" | "refuse" | "withhold";

/** What a subject has decided that bears on one viewer. */
export interface AccessFacts {
  isSelf: boolean;
  isBot: boolean;
  gone: boolean;
  isContact: boolean;
  blocked: boolean;
  blockedByViewer: boolean;
  audiences: AudienceBases | null;
  exceptions: Partial<Record<AudienceTopic, ExceptionList>> | null;
  firstMessages: Privacy["firstMessages"] | null;
}

const ALLOWING: ReadonlySet<GateRule> = new Set(["self", "always", "everyone", "contact"]);

/** Blocking someone also stops these from reaching me, so that they cannot be used to get at me. */
const SILENCED_BY_BLOCKING: ReadonlySet<Topic> = new Set([
  "lastSeen",
  "avatar",
  "bio",
  "receipts",
  "delivered",
  "typing",
]);

/** What one viewer may see of one subject, and do to them. Every privacy rule is decided here. */
export class Access {
  constructor(private readonly facts: AccessFacts) {}

  /** The subject blocks the viewer. */
  get blocked(): boolean {
    return this.facts.blocked;
  }

  get blockedByViewer(): boolean {
    return this.facts.blockedByViewer;
  }

  /** The subject is missing, suspended, waiting for deletion or erased. */
  get gone(): boolean {
    return this.facts.gone;
  }

  get isBot(): boolean {
    return this.facts.isBot;
  }

  may(topic: Topic): boolean {
    return ALLOWING.has(this.rule(topic));
  }

  /** The first rule that applies. */
  rule(topic: Topic): GateRule {
    const { facts } = this;
    if (facts.gone) return "nobody";
    if (facts.isSelf) return "self";
    if (facts.blocked || (facts.blockedByViewer && SILENCED_BY_BLOCKING.has(topic))) return "blocked";
    if (facts.isBot) return "everyone";
    if (topic === "delivered") return this.deliveredRule();
    const exception = facts.exceptions?.[topic];
    if (exception) return exception;
    const base = facts.audiences?.[topic] ?? DEFAULT_PRIVACY[topic].base;
    if (base !== "contacts") return base;
    return facts.isContact ? "contact" : "notContact";
  }

  /** What becomes of a message from the viewer to the subject. */
  message(alreadyTalking: boolean): MessageOutcome {
    return this.explainMessage(alreadyTalking).outcome;
  }

  explainMessage(alreadyTalking: boolean): { outcome: MessageOutcome; rule: GateRule | "existingChat" } {
    if (this.gone) return { outcome: "refuse", rule: "nobody" };
    if (this.blockedByViewer) return { outcome: "refuse", rule: "blocked" };
    const unblocked = alreadyTalking ? ({ outcome: "deliver", rule: "existingChat" } as const) : this.firstMessage();
    if (!this.blocked) return unblocked;
    // The sender gets the answer that they would get unblocked, so it does not tell them of the block.
    return { outcome: unblocked.outcome === "refuse" ? "refuse" : "withhold", rule: "blocked" };
  }

  /** The same, as far as the subject may know it: whether the viewer blocks them is the viewer's secret. */
  asKnownToSubject(): Access {
    return new Access({ ...this.facts, blockedByViewer: false });
  }

  /** A delivered tick is a receipt, and it also shows that a phone is online. */
  private deliveredRule(): GateRule {
    const lastSeen = this.rule("lastSeen");
    const hidesPresence = lastSeen === "never" || lastSeen === "nobody";
    return hidesPresence && this.may("receipts") ? lastSeen : this.rule("receipts");
  }

  private firstMessage(): { outcome: MessageOutcome; rule: GateRule } {
    const setting = this.facts.firstMessages ?? DEFAULT_PRIVACY.firstMessages;
    if (this.facts.isSelf) return { outcome: "deliver", rule: "self" };
    if (setting === "everyone") return { outcome: "deliver", rule: "everyone" };
    if (this.facts.isContact) return { outcome: "deliver", rule: "contact" };
    return { outcome: setting === "requests" ? "request" : "refuse", rule: "notContact" };
  }
}
