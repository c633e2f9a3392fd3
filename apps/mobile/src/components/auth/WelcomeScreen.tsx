import type { AgeProof, VerifyRequest } from "@copita/validators/auth";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { useNotice } from "@/contexts/notices";
import { toFailure } from "@/lib/api/failure";
import { selectUser } from "@/store/account/slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { verifyCode } from "@/store/session/thunks";
import { AgeGate } from "./AgeGate";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { type Introduction, NameStep } from "./NameStep";

type Step = "age" | "email" | "code" | "name";

/** The way in. A known address needs only its code; a new one also needs the age gate and a name. */
export function WelcomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  // Still on the phone if their session ran out.
  const returningUser = useAppSelector(selectUser);

  const [step, setStep] = useState<Step>(returningUser ? "email" : "age");
  const [ageProof, setAgeProof] = useState<AgeProof | null>(null);
  const [email, setEmail] = useState(returningUser?.authId ?? "");
  const [code, setCode] = useState("");
  const [introduction, setIntroduction] = useState<Introduction>({
    displayName: "",
    promoCode: "",
  });

  function passAgeGate(proof: AgeProof): void {
    setAgeProof(proof);
    setStep(code ? "name" : "email");
  }

  function awaitCode(address: string): void {
    setEmail(address);
    setCode("");
    setStep("code");
  }

  async function enter(request: VerifyRequest): Promise<void> {
    const { promoMessage } = await dispatch(verifyCode(request));
    if (promoMessage) showNotice(promoMessage);
  }

  async function tryCode(typedCode: string): Promise<void> {
    try {
      await enter({ email, code: typedCode });
    } catch (error) {
      if (toFailure(error).reason !== "profile_required") throw error;
      setCode(typedCode);
      setStep(ageProof ? "name" : "age");
    }
  }

  function createAccount(typed: Introduction): Promise<void> {
    setIntroduction(typed);
    return enter({ email, code, ...ageProof, ...typed });
  }

  switch (step) {
    case "age":
      return (
        <AgeGate onPass={passAgeGate}>
          <Button
            kind="plain"
            label="I already have an account"
            onPress={() => setStep("email")}
          />
        </AgeGate>
      );
    case "email":
      return (
        <EmailStep
          title={ageProof ? "Sign up" : "Sign in"}
          initialEmail={email}
          onCodeSent={awaitCode}
          onBack={() => setStep("age")}
        />
      );
    case "code":
      return (
        <CodeStep
          email={email}
          onCode={tryCode}
          onBack={() => setStep("email")}
        />
      );
    case "name":
      return (
        <NameStep
          initialValues={introduction}
          onIntroduced={createAccount}
          onBack={() => setStep("code")}
        />
      );
  }
}
