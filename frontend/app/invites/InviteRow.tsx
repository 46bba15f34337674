import { formatInviteCode, type Invite } from "@wishlist/contract"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { Words } from "@/components/Words"
import { Wrap } from "@/components/Wrap"
import { useColors } from "@/hooks/useColors"
import type { InviteActions } from "@/hooks/useInvites"
import { formatDay } from "@/utils/dates"

type InviteRowProps = { invite: Invite; actions: InviteActions }

export function InviteRow({
  invite,
  actions: { share, copyLink, copyCode, revoke },
}: InviteRowProps): ReactElement {
  const colors = useColors()
  const code = formatInviteCode(invite.code)
  return (
    <View
      testID="invite"
      style={[styles.invite, { borderBottomColor: colors.divider }]}
    >
      <Block>
        <View>
          <Words selectable kind="display" style={styles.code}>
            {code}
          </Words>
          <Words selectable kind="detail">
            {invite.url}
          </Words>
          <Words kind="detail">
            Valid until {formatDay(invite.expiresAt, LOCALE)}
          </Words>
        </View>
        <Wrap>
          {share && (
            <Button
              isCompact
              label="Send"
              icon="share-variant-outline"
              onPress={() => share(invite)}
            />
          )}
          <Button
            isCompact
            label="Copy link"
            look={share ? "tonal" : "primary"}
            onPress={() => copyLink(invite)}
          />
          <Button
            isCompact
            label="Copy code"
            look="tonal"
            onPress={() => copyCode(invite)}
          />
          <Button
            isCompact
            label="Revoke"
            fullLabel={`Revoke ${code}`}
            look="danger"
            onPress={() => revoke(invite)}
          />
        </Wrap>
      </Block>
    </View>
  )
}

const styles = StyleSheet.create({
  invite: { borderBottomWidth: StyleSheet.hairlineWidth },
  code: { letterSpacing: 2 },
})
