import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "@/components/runs/join-details";
import { Badge } from "@/components/ui/badge";
import { CardGroup } from "@/components/ui/card";
import { OptionRow } from "@/components/ui/option-row";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { Mountpoint } from "@/protocols/ntrip-source-table";
import { normalizeInput } from "@/services/ntrip/caster-url";

/** A public caster lists thousands of mountpoints, so a longer list is searched, not scrolled. */
const MAX_ROW_COUNT = 20;

export interface MountpointChoice {
  selectedName: string;
  onSelect(mountpoint: Mountpoint): void;
}

function describeMountpoint({ description, countryCode, format }: Mountpoint): string {
  return joinDetails([description, countryCode, format]);
}

function filterMountpoints(mountpoints: Mountpoint[], query: string): Mountpoint[] {
  const searchText = normalizeInput(query).toLowerCase();
  return mountpoints.filter((mountpoint) =>
    `${mountpoint.name} ${describeMountpoint(mountpoint)}`.toLowerCase().includes(searchText),
  );
}

export function MountpointList({
  mountpoints,
  selectedName,
  onSelect,
}: MountpointChoice & { mountpoints: Mountpoint[] }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = filterMountpoints(mountpoints, query);

  function renderBadge({ isRtcm3, requiresPosition }: Mountpoint): ReactNode {
    if (!isRtcm3) return <Badge label={t("ntrip.mountpoints.notRtcm3")} tone="warning" />;
    return (
      requiresPosition && <Badge label={t("ntrip.mountpoints.needsPosition")} tone="braking" />
    );
  }

  return (
    <>
      {mountpoints.length > MAX_ROW_COUNT && (
        <TextField
          label={t("ntrip.mountpoints.search")}
          placeholder={t("ntrip.mountpoints.searchPlaceholder")}
          autoCapitalize="none"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <Text tone="secondary">{t("ntrip.mountpoints.none")}</Text>
      ) : (
        <CardGroup>
          {matches.slice(0, MAX_ROW_COUNT).map((mountpoint) => (
            <OptionRow
              key={mountpoint.name}
              isPlain
              title={mountpoint.name}
              subtitle={describeMountpoint(mountpoint)}
              badges={renderBadge(mountpoint)}
              isSelected={mountpoint.name === selectedName}
              onPress={() => onSelect(mountpoint)}
            />
          ))}
        </CardGroup>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="caption">
          {t("ntrip.mountpoints.more", { count: matches.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
}
