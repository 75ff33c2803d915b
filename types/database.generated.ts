// Generated from supabase/migrations by `npm run make:types`.
export type Json =
  | string
  | number
  | boolean
  | null
  | { [key: string]: Json | undefined }
  | Json[]

export type Database = {
  public: {
    Tables: {
      entitlements: {
        Row: {
          checked_at: string
          family_id: string
          packs: string[]
          plan_active: boolean
          plan_expires_at: string | null
        }
        Insert: {
          checked_at?: string
          family_id: string
          packs?: string[]
          plan_active?: boolean
          plan_expires_at?: string | null
        }
        Update: {
          checked_at?: string
          family_id?: string
          packs?: string[]
          plan_active?: boolean
          plan_expires_at?: string | null
        }
        Relationships: [
          {
            foreignKeyName: "entitlements_family_id_fkey"
            columns: ["family_id"]
            isOneToOne: true
            referencedRelation: "families"
            referencedColumns: ["id"]
          },
        ]
      }
      families: {
        Row: {
          created_at: string
          default_design: Database["public"]["Enums"]["design_id"]
          editor_id: string
          id: string
          invite_code: string
          invite_expires_at: string
          member_limit: number
          paper_name: string
          plan_active: boolean
          time_zone: string
        }
        Insert: {
          created_at?: string
          default_design?: Database["public"]["Enums"]["design_id"]
          editor_id: string
          id?: string
          invite_code?: string
          invite_expires_at?: string
          member_limit?: never
          paper_name: string
          plan_active?: boolean
          time_zone: string
        }
        Update: {
          created_at?: string
          default_design?: Database["public"]["Enums"]["design_id"]
          editor_id?: string
          id?: string
          invite_code?: string
          invite_expires_at?: string
          member_limit?: never
          paper_name?: string
          plan_active?: boolean
          time_zone?: string
        }
        Relationships: [
          {
            foreignKeyName: "families_editor_id_fkey"
            columns: ["editor_id"]
            isOneToOne: false
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
        ]
      }
      issues: {
        Row: {
          closed_at: string | null
          design: Database["public"]["Enums"]["design_id"]
          due_at: string
          family_id: string
          id: string
          number: number | null
          post_ids: string[]
          status: Database["public"]["Enums"]["issue_status"]
          week_end: string
          week_start: string
        }
        Insert: {
          closed_at?: string | null
          design: Database["public"]["Enums"]["design_id"]
          due_at: string
          family_id: string
          id?: string
          number?: number | null
          post_ids?: string[]
          status?: Database["public"]["Enums"]["issue_status"]
          week_end?: never
          week_start: string
        }
        Update: {
          closed_at?: string | null
          design?: Database["public"]["Enums"]["design_id"]
          due_at?: string
          family_id?: string
          id?: string
          number?: number | null
          post_ids?: string[]
          status?: Database["public"]["Enums"]["issue_status"]
          week_end?: never
          week_start?: string
        }
        Relationships: [
          {
            foreignKeyName: "issues_family_id_fkey"
            columns: ["family_id"]
            isOneToOne: false
            referencedRelation: "families"
            referencedColumns: ["id"]
          },
        ]
      }
      memberships: {
        Row: {
          family_id: string
          joined_at: string
          role: Database["public"]["Enums"]["member_role"]
          user_id: string
        }
        Insert: {
          family_id: string
          joined_at?: string
          role?: Database["public"]["Enums"]["member_role"]
          user_id: string
        }
        Update: {
          family_id?: string
          joined_at?: string
          role?: Database["public"]["Enums"]["member_role"]
          user_id?: string
        }
        Relationships: [
          {
            foreignKeyName: "memberships_family_id_fkey"
            columns: ["family_id"]
            isOneToOne: false
            referencedRelation: "families"
            referencedColumns: ["id"]
          },
          {
            foreignKeyName: "memberships_user_id_fkey"
            columns: ["user_id"]
            isOneToOne: true
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
        ]
      }
      posts: {
        Row: {
          author_id: string
          author_name: string
          body: string
          created_at: string
          deleted_at: string | null
          event_category: Database["public"]["Enums"]["event_category"] | null
          event_date: string | null
          family_id: string
          headline: string | null
          id: string
          photo_h: number | null
          photo_key: string | null
          photo_w: number | null
          recorder_id: string | null
          recorder_name: string | null
          type: Database["public"]["Enums"]["post_type"]
          updated_at: string
          week_start: string
        }
        Insert: {
          author_id?: string
          author_name?: string
          body: string
          created_at?: string
          deleted_at?: string | null
          event_category?: Database["public"]["Enums"]["event_category"] | null
          event_date?: string | null
          family_id: string
          headline?: string | null
          id: string
          photo_h?: number | null
          photo_key?: string | null
          photo_w?: number | null
          recorder_id?: string | null
          recorder_name?: string | null
          type: Database["public"]["Enums"]["post_type"]
          updated_at?: string
          week_start?: string
        }
        Update: {
          author_id?: string
          author_name?: string
          body?: string
          created_at?: string
          deleted_at?: string | null
          event_category?: Database["public"]["Enums"]["event_category"] | null
          event_date?: string | null
          family_id?: string
          headline?: string | null
          id?: string
          photo_h?: number | null
          photo_key?: string | null
          photo_w?: number | null
          recorder_id?: string | null
          recorder_name?: string | null
          type?: Database["public"]["Enums"]["post_type"]
          updated_at?: string
          week_start?: string
        }
        Relationships: [
          {
            foreignKeyName: "posts_author_id_fkey"
            columns: ["author_id"]
            isOneToOne: false
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
          {
            foreignKeyName: "posts_family_id_fkey"
            columns: ["family_id"]
            isOneToOne: false
            referencedRelation: "families"
            referencedColumns: ["id"]
          },
          {
            foreignKeyName: "posts_issue_fkey"
            columns: ["family_id", "week_start"]
            isOneToOne: false
            referencedRelation: "issues"
            referencedColumns: ["family_id", "week_start"]
          },
          {
            foreignKeyName: "posts_recorder_id_fkey"
            columns: ["recorder_id"]
            isOneToOne: false
            referencedRelation: "users"
            referencedColumns: ["id"]
          },
        ]
      }
      users: {
        Row: {
          created_at: string
          display_name: string
          id: string
        }
        Insert: {
          created_at?: string
          display_name: string
          id: string
        }
        Update: {
          created_at?: string
          display_name?: string
          id?: string
        }
        Relationships: []
      }
    }
    Views: {
      [_ in never]: never
    }
    Functions: {
      accepts_fake_receipts: {
        Args: Record<PropertyKey, never>
        Returns: boolean
      }
      close_due_issues: { Args: Record<PropertyKey, never>; Returns: Json }
      close_overdue_issues: { Args: { p_user_id: string }; Returns: Json }
      create_family: {
        Args: {
          p_display_name: string
          p_paper_name: string
          p_time_zone: string
          p_user_id: string
        }
        Returns: Json
      }
      delete_post: {
        Args: { p_family_id: string; p_post_id: string; p_user_id: string }
        Returns: undefined
      }
      erase_account: { Args: { p_user_id: string }; Returns: undefined }
      is_schedule_secret: { Args: { p_secret: string }; Returns: boolean }
      join_family: {
        Args: { p_code: string; p_display_name: string; p_user_id: string }
        Returns: Json
      }
      leave_family: { Args: { p_user_id: string }; Returns: undefined }
      my_family: { Args: Record<PropertyKey, never>; Returns: Json }
      next_discarded_photos: { Args: { p_user_id?: string }; Returns: Json }
      prune_photos: {
        Args: { p_family_id: string; p_post_id: string; p_user_id: string }
        Returns: undefined
      }
      record_purchases: {
        Args: { p_user_id: string; p_verified: Json }
        Returns: Json
      }
      regenerate_invite: { Args: { p_user_id: string }; Returns: Json }
      remove_member: {
        Args: { p_member_id: string; p_user_id: string }
        Returns: undefined
      }
      tidy_up: { Args: Record<PropertyKey, never>; Returns: undefined }
    }
    Enums: {
      design_id:
        | "formal"
        | "classroom"
        | "album"
        | "board"
        | "seasonal"
        | "mini"
      event_category: "birthday" | "sportsday" | "outing" | "other"
      issue_status: "open" | "closed"
      member_role: "editor" | "member"
      post_type: "status" | "event"
    }
    CompositeTypes: {
      [_ in never]: never
    }
  }
}

type DatabaseWithoutInternals = Omit<Database, "__InternalSupabase">

type DefaultSchema = DatabaseWithoutInternals[Extract<keyof Database, "public">]

export type Tables<
  DefaultSchemaTableNameOrOptions extends
    | keyof (DefaultSchema["Tables"] & DefaultSchema["Views"])
    | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"] &
        DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Views"])
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"] &
      DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Views"])[TableName] extends {
      Row: infer R
    }
    ? R
    : never
  : DefaultSchemaTableNameOrOptions extends keyof (DefaultSchema["Tables"] &
        DefaultSchema["Views"])
    ? (DefaultSchema["Tables"] &
        DefaultSchema["Views"])[DefaultSchemaTableNameOrOptions] extends {
        Row: infer R
      }
      ? R
      : never
    : never

export type TablesInsert<
  DefaultSchemaTableNameOrOptions extends
    | keyof DefaultSchema["Tables"]
    | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"]
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"][TableName] extends {
      Insert: infer I
    }
    ? I
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema["Tables"]
    ? DefaultSchema["Tables"][DefaultSchemaTableNameOrOptions] extends {
        Insert: infer I
      }
      ? I
      : never
    : never

export type TablesUpdate<
  DefaultSchemaTableNameOrOptions extends
    | keyof DefaultSchema["Tables"]
    | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"]
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"][TableName] extends {
      Update: infer U
    }
    ? U
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema["Tables"]
    ? DefaultSchema["Tables"][DefaultSchemaTableNameOrOptions] extends {
        Update: infer U
      }
      ? U
      : never
    : never

export type Enums<
  DefaultSchemaEnumNameOrOptions extends
    | keyof DefaultSchema["Enums"]
    | { schema: keyof DatabaseWithoutInternals },
  EnumName extends (DefaultSchemaEnumNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions["schema"]]["Enums"]
    : never) = never,
> = DefaultSchemaEnumNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions["schema"]]["Enums"][EnumName]
  : DefaultSchemaEnumNameOrOptions extends keyof DefaultSchema["Enums"]
    ? DefaultSchema["Enums"][DefaultSchemaEnumNameOrOptions]
    : never

export type CompositeTypes<
  PublicCompositeTypeNameOrOptions extends
    | keyof DefaultSchema["CompositeTypes"]
    | { schema: keyof DatabaseWithoutInternals },
  CompositeTypeName extends (PublicCompositeTypeNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions["schema"]]["CompositeTypes"]
    : never) = never,
> = PublicCompositeTypeNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions["schema"]]["CompositeTypes"][CompositeTypeName]
  : PublicCompositeTypeNameOrOptions extends keyof DefaultSchema["CompositeTypes"]
    ? DefaultSchema["CompositeTypes"][PublicCompositeTypeNameOrOptions]
    : never

export const Constants = {
  public: {
    Enums: {
      design_id: ["formal", "classroom", "album", "board", "seasonal", "mini"],
      event_category: ["birthday", "sportsday", "outing", "other"],
      issue_status: ["open", "closed"],
      member_role: ["editor", "member"],
      post_type: ["status", "event"],
    },
  },
} as const
