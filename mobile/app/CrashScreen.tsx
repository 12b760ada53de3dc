import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/primitives";
import { describeFailure } from "@/features/prompts";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        {...describeFailure("unexpected")}
        action={{ label: t("common.retry"), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
