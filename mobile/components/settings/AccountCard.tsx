import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, CardRow } from "@/components/primitives";
import { reportFailure } from "@/features/prompts";
import { useServices } from "@/hooks/useServices";
import { showToast } from "@/stores/overlayStore";

/** The id is the account's credential, so a glance or a screenshot must not give it away. */
const shortened = (id: string): string => `${id.slice(0, 4)}…${id.slice(-4)}`;

export function AccountCard(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { backend, system } = useServices();
  const { data: accountId } = useQuery({
    queryKey: ["accountId"],
    queryFn: backend.account.storedId,
    enabled: useIsFocused(),
    staleTime: 0,
  });

  function copy(id: string): void {
    system.copy(id).then(() => showToast(t("settings.copied")), reportFailure);
  }

  return (
    <Card title={t("settings.privacyGroup")}>
      <CardRow
        icon="person-outline"
        label={t("settings.accountId")}
        hint={accountId ? shortened(accountId) : t("settings.noAccount")}
      >
        {accountId && (
          <Button variant="plain" label={t("settings.copy")} onPress={() => copy(accountId)} />
        )}
      </CardRow>
      <CardRow
        icon="shield-checkmark-outline"
        label={t("settings.privacy")}
        onPress={() => system.openUrl(backend.privacyUrl(i18n.language)).catch(reportFailure)}
      />
      <CardRow
        icon="code-slash-outline"
        label={t("settings.licences")}
        onPress={() => navigation.navigate("Licences")}
      />
    </Card>
  );
}
