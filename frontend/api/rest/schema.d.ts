// Written by `npm run generate`, from docs/openapi.json.

export interface paths {
  "/auth/email/request": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Mail a six-digit sign-in code and a sign-in link */
    post: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["CodeRequestInput"]
        }
      }
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/auth/email/verify": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Trade a sign-in code for a session */
    post: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["CodeAnswerInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Session"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/auth/email/link": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Trade what a sign-in link holds for a session */
    post: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["SignInLinkInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Session"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/auth/providers": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** List the configured social login providers */
    get: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Provider"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/auth/social/{providerId}/start": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Begin a social login */
    post: {
      parameters: {
        query?: never
        header?: never
        path: {
          providerId: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["SocialStart"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/auth/social/callback": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Pass a provider's answer on to the app */
    get: {
      parameters: {
        query: {
          state: string
          code?: string
          error?: string
          error_description?: string
        }
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        303: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    /** Pass a provider's posted answer on to the app */
    post: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "application/x-www-form-urlencoded": {
            state: string
            code?: string
            error?: string
            error_description?: string
          }
        }
      }
      responses: {
        /** @description Default Response */
        303: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/auth/social/{providerId}/token": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Trade a provider's code for its ID token */
    post: {
      parameters: {
        query?: never
        header?: never
        path: {
          providerId: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["SocialCodeInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["SocialToken"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/auth/social/{providerId}/verify": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Trade a provider's ID token for a session */
    post: {
      parameters: {
        query?: never
        header?: never
        path: {
          providerId: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["SocialProofInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Session"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/me": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Get your profile */
    get: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Profile"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    /** Delete your account */
    delete: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    /** Change your name or notification settings */
    patch: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["ProfileChangeInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Profile"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    trace?: never
  }
  "/auth/session": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    post?: never
    /** Sign out */
    delete: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/mail/stop/{token}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Show the button that stops e-mail about unread notices */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          token: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "text/html": string
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "text/html": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    /** Stop e-mail about unread notices */
    post: {
      parameters: {
        query?: never
        header?: never
        path: {
          token: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "text/html": string
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "text/html": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/notifications": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Get your inbox, newest first */
    get: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Notification"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/notifications/read": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Mark inbox entries as read */
    post: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["ReadNotificationsInput"]
        }
      }
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/lists": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** List your own lists and those shared with you */
    get: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": (
              | {
                  /** Format: uuid */
                  id: string
                  title: string
                  /** @enum {string} */
                  occasion: "birthday" | "holiday" | "wedding" | "other"
                  eventDate: string | null
                  forName: string | null
                  owner: components["schemas"]["Person"]
                  holders: components["schemas"]["Person"][]
                  itemCount: number
                  /** @enum {string} */
                  role: "owner"
                }
              | {
                  /** Format: uuid */
                  id: string
                  title: string
                  /** @enum {string} */
                  occasion: "birthday" | "holiday" | "wedding" | "other"
                  eventDate: string | null
                  forName: string | null
                  owner: components["schemas"]["Person"]
                  holders: components["schemas"]["Person"][]
                  itemCount: number
                  /** @enum {string} */
                  role: "keeper" | "participant"
                  takenCount: number
                  purchasedCount: number
                  hasMyGift: boolean
                }
            )[]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    /** Create a list, for yourself or for someone else */
    post: {
      parameters: {
        query?: never
        header?: {
          "idempotency-key"?: string
        }
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["NewListInput"]
        }
      }
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json":
              | components["schemas"]["OwnerList"]
              | components["schemas"]["GiverList"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/access": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** List every list that you can open, also through a draw */
    get: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["ListAccess"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/lists/{id}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Open a list with its items */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json":
              | components["schemas"]["OwnerList"]
              | components["schemas"]["GiverList"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    /** Delete a list */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    /** Change a list */
    patch: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["ListChangeInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json":
              | components["schemas"]["OwnerList"]
              | components["schemas"]["GiverList"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    trace?: never
  }
  "/lists/{id}/order": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    /** Put a list's wishes in a new order */
    put: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["OrderInput"]
        }
      }
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/lists/{id}/next": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Move a list on to its next occasion */
    post: {
      parameters: {
        query?: never
        header?: {
          "idempotency-key"?: string
        }
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["NextOccasionInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json":
              | components["schemas"]["OwnerList"]
              | components["schemas"]["GiverList"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/lists/{id}/members": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Get a list's roster */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Member"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/lists/{id}/members/{profileId}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    post?: never
    /** Remove a member, or leave */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
          profileId: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    /** Make a participant a co-owner or co-keeper */
    patch: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
          profileId: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["PromotionInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Member"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    trace?: never
  }
  "/items": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Add a wish or, as a participant, a suggestion */
    post: {
      parameters: {
        query?: never
        header?: {
          "idempotency-key"?: string
        }
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["NewItemInput"]
        }
      }
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json":
              | components["schemas"]["GiverItemDetail"]
              | components["schemas"]["OwnerItem"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/lists/{id}/items": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Add many items, all or none */
    post: {
      parameters: {
        query?: never
        header?: {
          "idempotency-key"?: string
        }
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["ItemFieldsInput"][]
        }
      }
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": (
              | components["schemas"]["GiverItem"]
              | components["schemas"]["OwnerItem"]
            )[]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/items/{id}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Get an item */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json":
              | components["schemas"]["GiverItemDetail"]
              | components["schemas"]["OwnerItem"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    /** Remove a wish of your list, or your own suggestion */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    /** Change a wish of your list, or your own suggestion */
    patch: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["ItemChangeInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json":
              | components["schemas"]["GiverItemDetail"]
              | components["schemas"]["OwnerItem"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    trace?: never
  }
  "/images/preview": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Get a thumbnail of a photo that the device cannot show; nothing is stored */
    post: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "image/*": string
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": {
              dataUrl: string
            }
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/items/{id}/image": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    /** Set an item's image */
    put: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "image/*": string
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json":
              | components["schemas"]["GiverItemDetail"]
              | components["schemas"]["OwnerItem"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    post?: never
    /** Take an item's image away */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json":
              | components["schemas"]["GiverItemDetail"]
              | components["schemas"]["OwnerItem"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/images/{id}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Get an item's image */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "image/webp": string
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "image/webp": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/images/{id}/thumbnail": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Get an item's thumbnail */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "image/webp": string
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "image/webp": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/items/{id}/claims": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Reserve or buy an item; 200 if you already have a claim on it */
    post: {
      parameters: {
        query?: never
        header?: {
          "idempotency-key"?: string
        }
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["ClaimChangeInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Claim"]
          }
        }
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Claim"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/claims": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** List your claims on all lists, but for received and cleared ones */
    get: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["OwnClaim"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/claims/{id}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    post?: never
    /** Release your reservation */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    /** Change your claim's status or quantity */
    patch: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["ClaimChangeInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Claim"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    trace?: never
  }
  "/claims/{id}/clear": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Take a removed wish or a past purchase off your To buy */
    post: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/items/{id}/lapse": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    post?: never
    /** Say that you have not bought an item whose claim lapsed */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/items/{id}/comments": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Get the newest 50 of an item's comments, oldest first */
    get: {
      parameters: {
        query?: {
          before?: string
        }
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Message"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    /** Add to an item's comments */
    post: {
      parameters: {
        query?: never
        header?: {
          "idempotency-key"?: string
        }
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["NewMessageInput"]
        }
      }
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Message"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/lists/{id}/messages": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Get the newest 50 of a list's chat messages, oldest first */
    get: {
      parameters: {
        query?: {
          before?: string
        }
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Message"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    /** Add to a list's chat messages */
    post: {
      parameters: {
        query?: never
        header?: {
          "idempotency-key"?: string
        }
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["NewMessageInput"]
        }
      }
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Message"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/groups": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** List your groups */
    get: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["GroupSummary"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    /** Start a group */
    post: {
      parameters: {
        query?: never
        header?: {
          "idempotency-key"?: string
        }
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["GroupFieldsInput"]
        }
      }
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Group"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/groups/{id}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Open a group, with its members and the lists that you can open */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Group"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    /** Delete a group. Its members keep their lists */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    /** Rename a group */
    patch: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["GroupChangeInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Group"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    trace?: never
  }
  "/groups/{id}/members/{profileId}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    post?: never
    /** Remove a member, or leave */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
          profileId: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/lists/{id}/groups": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** List the groups that a list is, or could be, shared with */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["ListGroup"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/lists/{id}/groups/{groupId}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    /** Share a list with a group */
    put: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
          groupId: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    post?: never
    /** Stop sharing a list with a group */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
          groupId: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/invites": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** List the live invites to your list, group or exchange */
    get: {
      parameters: {
        query: {
          targetType: "list" | "group" | "exchange"
          targetId: string
        }
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Invite"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    /** Create an invite to your list, group or exchange */
    post: {
      parameters: {
        query?: never
        header?: {
          "idempotency-key"?: string
        }
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["NewInviteInput"]
        }
      }
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Invite"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/invites/{code}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Preview an invite */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          code: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["InvitePreview"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    /** Revoke an invite */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          code: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/invites/{code}/target": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Get an invite's target if you are in it, also after the code has ended; or else null */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          code: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["InviteTarget"] | null
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/invites/{code}/kept-lists": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** List whom a group's kept lists are for, before you join it */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          code: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["KeptList"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/invites/{code}/join": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Join with an invite */
    post: {
      parameters: {
        query?: never
        header?: never
        path: {
          code: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["JoinInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["InviteTarget"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/exchanges": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** List your exchanges */
    get: {
      parameters: {
        query?: never
        header?: never
        path?: never
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["ExchangeSummary"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    /** Start an exchange */
    post: {
      parameters: {
        query?: never
        header?: {
          "idempotency-key"?: string
        }
        path?: never
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["NewExchangeInput"]
        }
      }
      responses: {
        /** @description Default Response */
        201: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Exchange"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/exchanges/{id}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Open an exchange */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Exchange"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    /** Delete an open or closed exchange */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    /** Change an exchange */
    patch: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["ExchangeChangeInput"]
        }
      }
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Exchange"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    trace?: never
  }
  "/exchanges/{id}/members/{profileId}": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    post?: never
    /** Remove a member, or leave */
    delete: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
          profileId: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/exchanges/{id}/exclusions": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Get the exclusions */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Exclusion"][]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    /** Replace the exclusions */
    put: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["ExclusionInput"][]
        }
      }
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/exchanges/{id}/linked-list": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    /** Link one of your lists, for your giver */
    put: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody: {
        content: {
          "application/json": components["schemas"]["LinkedListInput"]
        }
      }
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/exchanges/{id}/draw": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Draw names */
    post: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Exchange"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/exchanges/{id}/reset": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Undo the draw */
    post: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Exchange"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/exchanges/{id}/close": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Close a drawn exchange for good */
    post: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Exchange"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/exchanges/{id}/assignment": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** Get whom you give to */
    get: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        200: {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Assignment"]
          }
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    put?: never
    post?: never
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
  "/exchanges/{id}/nudge": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    get?: never
    put?: never
    /** Ask your receiver, namelessly, to link a list */
    post: {
      parameters: {
        query?: never
        header?: never
        path: {
          id: string
        }
        cookie?: never
      }
      requestBody?: never
      responses: {
        /** @description Default Response */
        204: {
          headers: {
            [name: string]: unknown
          }
          content?: never
        }
        /** @description Default Response */
        "4XX": {
          headers: {
            [name: string]: unknown
          }
          content: {
            "application/json": components["schemas"]["Error"]
          }
        }
      }
    }
    delete?: never
    options?: never
    head?: never
    patch?: never
    trace?: never
  }
}
export type webhooks = Record<string, never>
export interface components {
  schemas: {
    AssignmentInput: {
      receiver: components["schemas"]["PersonInput"]
      listId: string | null
      isListShared: boolean
    }
    ClaimChangeInput: {
      qty?: number
      /** @enum {string} */
      status?: "reserved" | "purchased"
    }
    ClaimInput: {
      /** Format: uuid */
      id: string
      qty: number
      /** @enum {string} */
      status: "reserved" | "purchased"
      giver: components["schemas"]["PersonInput"]
      isMine: boolean
      /** @constant */
      isPast?: true
      /** @constant */
      isCleared?: true
    }
    CodeAnswerInput: {
      email: string
      invite?: string
      code: string
    }
    CodeRequestInput: {
      email: string
      invite?: string
    }
    ErrorInput: {
      /** @enum {string} */
      code:
        | "invalid_input"
        | "invalid_image"
        | "address_unsupported"
        | "not_a_member"
        | "signed_out"
        | "wrong_code"
        | "link_invalid"
        | "provider_refused"
        | "email_unverified"
        | "sign_up_closed"
        | "givers_only"
        | "never_a_giver"
        | "owner_only"
        | "maker_only"
        | "founder_only"
        | "author_only"
        | "organizer_only"
        | "owner_cannot_leave"
        | "founder_cannot_leave"
        | "organizer_cannot_leave"
        | "not_found"
        | "already_reserved"
        | "undo_purchase_first"
        | "item_removed"
        | "item_received"
        | "still_to_buy"
        | "kept_list"
        | "key_reused"
        | "order_outdated"
        | "limit_reached"
        | "photo_quota"
        | "group_full"
        | "exchange_drawn"
        | "exchange_not_drawn"
        | "exchange_closed"
        | "too_few_members"
        | "nothing_to_nudge"
        | "invite_invalid"
        | "too_large"
        | "draw_impossible"
        | "too_often"
        | "already_nudged"
        | "server_fault"
        | "unavailable"
        | "storage_low"
        | "mail_failed"
        | "provider_unreachable"
      message: string
      fields?: {
        [key: string]: string
      }
      id?: string
    }
    ExchangeChangeInput: {
      name?: string
      budget?: string
      currency?: string
      exchangeDate?: string | null
    }
    ExchangeMemberInput: {
      id: string | null
      displayName: string
      /** Format: date-time */
      joinedAt: string
      hasList: boolean
    }
    ExchangeInput: {
      /** Format: uuid */
      id: string
      name: string
      budget: string
      currency: string
      exchangeDate: string | null
      /** @enum {string} */
      state: "open" | "drawn" | "closed"
      drawnAt: string | null
      organizer: components["schemas"]["PersonInput"]
      isOrganizer: boolean
      memberCount: number
      members: components["schemas"]["ExchangeMemberInput"][]
      linkedListId: string | null
    }
    ExchangeSummaryInput: {
      /** Format: uuid */
      id: string
      name: string
      budget: string
      currency: string
      exchangeDate: string | null
      /** @enum {string} */
      state: "open" | "drawn" | "closed"
      drawnAt: string | null
      organizer: components["schemas"]["PersonInput"]
      isOrganizer: boolean
      memberCount: number
    }
    ExclusionInput: {
      /** Format: uuid */
      giverId: string
      /** Format: uuid */
      receiverId: string
    }
    GiverItemDetailInput: {
      /** Format: uuid */
      id: string
      /** Format: uuid */
      listId: string
      title: string
      url: string | null
      price: string | null
      currency: string
      quantity: number
      /** @enum {string} */
      priority: "low" | "normal" | "high"
      note: string | null
      imageUrl: string | null
      thumbnailUrl: string | null
      sort: number
      isReceived: boolean
      isSuggestion: boolean
      claims: components["schemas"]["ClaimInput"][]
      suggestedBy?: components["schemas"]["PersonInput"]
      isMine?: boolean
      /** @constant */
      isRemoved?: true
      /** @constant */
      isPast?: true
      /** @constant */
      mayBeBought?: true
      /** @constant */
      hasLapsed?: true
      commentCount?: number
      history: components["schemas"]["HistoryEntryInput"][]
    }
    GiverItemInput: {
      /** Format: uuid */
      id: string
      /** Format: uuid */
      listId: string
      title: string
      url: string | null
      price: string | null
      currency: string
      quantity: number
      /** @enum {string} */
      priority: "low" | "normal" | "high"
      note: string | null
      imageUrl: string | null
      thumbnailUrl: string | null
      sort: number
      isReceived: boolean
      isSuggestion: boolean
      claims: components["schemas"]["ClaimInput"][]
      suggestedBy?: components["schemas"]["PersonInput"]
      isMine?: boolean
      /** @constant */
      isRemoved?: true
      /** @constant */
      isPast?: true
      /** @constant */
      mayBeBought?: true
      /** @constant */
      hasLapsed?: true
      commentCount?: number
    }
    GiverListInput: {
      /** Format: uuid */
      id: string
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate: string | null
      forName: string | null
      owner: components["schemas"]["PersonInput"]
      holders: components["schemas"]["PersonInput"][]
      itemCount: number
      /** @enum {string} */
      role: "keeper" | "participant"
      note: string | null
      items: components["schemas"]["GiverItemInput"][]
      isOnRoster: boolean
      isLinked: boolean
      isSecretGiver: boolean
      exchange: {
        /** Format: uuid */
        id: string
        budget: string
        currency: string
      } | null
    }
    GroupChangeInput: {
      name?: string
    }
    GroupFieldsInput: {
      name: string
    }
    GroupInput: {
      /** Format: uuid */
      id: string
      name: string
      founder: components["schemas"]["PersonInput"]
      isFounder: boolean
      memberCount: number
      members: {
        /** Format: uuid */
        id: string
        displayName: string
        /** Format: date-time */
        joinedAt: string
      }[]
      lists: (
        | {
            /** Format: uuid */
            id: string
            title: string
            /** @enum {string} */
            occasion: "birthday" | "holiday" | "wedding" | "other"
            eventDate: string | null
            forName: string | null
            owner: components["schemas"]["PersonInput"]
            holders: components["schemas"]["PersonInput"][]
            itemCount: number
            /** @constant */
            role: "owner"
          }
        | {
            /** Format: uuid */
            id: string
            title: string
            /** @enum {string} */
            occasion: "birthday" | "holiday" | "wedding" | "other"
            eventDate: string | null
            forName: string | null
            owner: components["schemas"]["PersonInput"]
            holders: components["schemas"]["PersonInput"][]
            itemCount: number
            /** @enum {string} */
            role: "keeper" | "participant"
            takenCount: number
            purchasedCount: number
            hasMyGift: boolean
          }
      )[]
    }
    GroupSummaryInput: {
      /** Format: uuid */
      id: string
      name: string
      founder: components["schemas"]["PersonInput"]
      isFounder: boolean
      memberCount: number
    }
    HistoryEntryInput: {
      /** Format: uuid */
      id: string
      /** @enum {string} */
      action:
        | "reserved"
        | "quantity_changed"
        | "purchased"
        | "purchase_undone"
        | "released"
        | "reservation_lost"
        | "purchase_lost"
        | "reservation_lapsed"
      qty: number
      giver: components["schemas"]["PersonInput"]
      isMine: boolean
      /** Format: date-time */
      createdAt: string
    }
    InvitePreviewInput: {
      /** @enum {string} */
      targetType: "list" | "group" | "exchange"
      title: string
      ownerName: string
      /** @enum {string} */
      exchangeState?: "open" | "drawn" | "closed"
    }
    InviteInput: {
      code: string
      url: string
      /** Format: date-time */
      expiresAt: string
    }
    InviteTargetInput: {
      /** @enum {string} */
      targetType: "list" | "group" | "exchange"
      /** Format: uuid */
      targetId: string
    }
    ItemChangeInput: {
      title?: string
      url?: string | null
      price?: string | null
      currency?: string
      quantity?: number
      /** @enum {string} */
      priority?: "low" | "normal" | "high"
      note?: string | null
      isReceived?: boolean
    }
    ItemFieldsInput: {
      title: string
      url?: string | null
      price?: string | null
      currency?: string
      quantity?: number
      /** @enum {string} */
      priority?: "low" | "normal" | "high"
      note?: string | null
    }
    JoinInput: {
      skipListIds?: string[]
    }
    KeptListInput: {
      /** Format: uuid */
      id: string
      forName: string
    }
    LinkedListInput: {
      listId: string | null
    }
    ListAccessInput: {
      /** Format: uuid */
      listId: string
      /** @enum {string} */
      role: "owner" | "keeper" | "participant"
    }
    ListChangeInput: {
      title?: string
      /** @enum {string} */
      occasion?: "birthday" | "holiday" | "wedding" | "other"
      eventDate?: string | null
      note?: string | null
    }
    ListFieldsInput: {
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate?: string | null
      note?: string | null
    }
    ListGroupInput: {
      /** Format: uuid */
      id: string
      name: string
      memberCount: number
      isShared: boolean
    }
    ListHeadInput: {
      /** Format: uuid */
      id: string
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate: string | null
      forName: string | null
      owner: components["schemas"]["PersonInput"]
      holders: components["schemas"]["PersonInput"][]
    }
    MemberInput: {
      /** Format: uuid */
      id: string
      displayName: string
      /** @enum {string} */
      role: "owner" | "keeper" | "participant"
      /** Format: date-time */
      joinedAt: string
    }
    MessagePageInput: {
      /** Format: uuid */
      before?: string
    }
    MessageInput: {
      /** Format: uuid */
      id: string
      body: string
      author: components["schemas"]["PersonInput"]
      isMine: boolean
      /** Format: date-time */
      createdAt: string
    }
    NewExchangeInput: {
      name: string
      budget: string
      currency: string
      exchangeDate?: string | null
    }
    NewInviteInput: {
      /** @enum {string} */
      targetType: "list" | "group" | "exchange"
      /** Format: uuid */
      targetId: string
      days?: number
    }
    NewItemInput: {
      title: string
      url?: string | null
      price?: string | null
      currency?: string
      quantity?: number
      /** @enum {string} */
      priority?: "low" | "normal" | "high"
      note?: string | null
      /** Format: uuid */
      listId: string
      reserve?: boolean
    }
    NewListInput: {
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate?: string | null
      note?: string | null
      forName?: string | null
    }
    NewMessageInput: {
      body: string
    }
    NextOccasionInput: {
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate?: string | null
      title?: string
      receivedItemIds?: string[]
    }
    NotificationInput: {
      /** Format: uuid */
      id: string
      /** @enum {string} */
      kind:
        | "item_changed"
        | "item_removed"
        | "comment_added"
        | "item_received"
        | "item_not_needed"
        | "item_wanted_again"
        | "reservation_lapsed"
        | "list_deleted"
        | "chat_message"
        | "items_added"
        | "list_shared"
        | "claims_lost"
        | "made_owner"
        | "made_keeper"
        | "reminder"
        | "exchange_drawn"
        | "exchange_reset"
        | "exchange_changed"
        | "exchange_deleted"
        | "member_deleted"
        | "assignee_deleted"
        | "assignee_linked"
        | "nudge"
      subject: string
      listTitle: string | null
      listFor: string[]
      changes: (
        | "title"
        | "url"
        | "price"
        | "quantity"
        | "note"
        | "image"
        | "budget"
        | "date"
      )[]
      listId: string | null
      itemId: string | null
      exchangeId: string | null
      isRead: boolean
      /** Format: date-time */
      createdAt: string
    }
    NotificationSettingsInput: {
      gifts: boolean
      conversations: boolean
      exchanges: boolean
      mail: boolean
    }
    OrderInput: {
      itemIds: string[]
    }
    OwnClaimInput: {
      /** Format: uuid */
      id: string
      qty: number
      /** @enum {string} */
      status: "reserved" | "purchased"
      giver: components["schemas"]["PersonInput"]
      isMine: boolean
      /** @constant */
      isPast?: true
      /** @constant */
      isCleared?: true
      item: components["schemas"]["GiverItemInput"]
      list: {
        /** Format: uuid */
        id: string
        title: string
        /** @enum {string} */
        occasion: "birthday" | "holiday" | "wedding" | "other"
        eventDate: string | null
        forName: string | null
        owner: components["schemas"]["PersonInput"]
        holders: components["schemas"]["PersonInput"][]
        canOpen: boolean
      }
    }
    OwnerItemInput: {
      /** Format: uuid */
      id: string
      /** Format: uuid */
      listId: string
      title: string
      url: string | null
      price: string | null
      currency: string
      quantity: number
      /** @enum {string} */
      priority: "low" | "normal" | "high"
      note: string | null
      imageUrl: string | null
      thumbnailUrl: string | null
      sort: number
      isReceived: boolean
    }
    OwnerListInput: {
      /** Format: uuid */
      id: string
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate: string | null
      forName: string | null
      owner: components["schemas"]["PersonInput"]
      holders: components["schemas"]["PersonInput"][]
      itemCount: number
      /** @constant */
      role: "owner"
      note: string | null
      items: components["schemas"]["OwnerItemInput"][]
    }
    PersonInput: {
      id: string | null
      displayName: string
    }
    ProfileChangeInput: {
      displayName?: string
      notifications?: {
        gifts?: boolean
        conversations?: boolean
        exchanges?: boolean
        mail?: boolean
      }
    }
    ProfileInput: {
      /** Format: uuid */
      id: string
      displayName: string
      needsName: boolean
      email: string
      notifications: components["schemas"]["NotificationSettingsInput"]
    }
    PromotionInput: {
      /** @enum {string} */
      role: "owner" | "keeper"
    }
    ProviderInput: {
      id: string
      name: string
    }
    ReadNotificationsInput: {
      ids?: string[]
    }
    SessionInput: {
      token: string
      profile: components["schemas"]["ProfileInput"]
    }
    SignInLinkInput: {
      email: string
      invite?: string
      secret: string
    }
    SocialCodeInput: {
      code: string
      codeVerifier: string
    }
    SocialProofInput: {
      idToken: string
      nonce: string
      invite?: string
    }
    SocialStartInput: {
      authorizationEndpoint: string
      clientId: string
      redirectUri: string
      scopes: string[]
      extraParams: {
        [key: string]: string
      }
      nonce: string
    }
    SocialTokenInput: {
      idToken: string
    }
    Assignment: {
      receiver: components["schemas"]["Person"]
      listId: string | null
      isListShared: boolean
    }
    ClaimChange: {
      qty?: number
      /** @enum {string} */
      status?: "reserved" | "purchased"
    }
    Claim: {
      /** Format: uuid */
      id: string
      qty: number
      /** @enum {string} */
      status: "reserved" | "purchased"
      giver: components["schemas"]["Person"]
      isMine: boolean
      /** @constant */
      isPast?: true
      /** @constant */
      isCleared?: true
    }
    CodeAnswer: {
      email: string
      invite?: string
      code: string
    }
    CodeRequest: {
      email: string
      invite?: string
    }
    Error: {
      /** @enum {string} */
      code:
        | "invalid_input"
        | "invalid_image"
        | "address_unsupported"
        | "not_a_member"
        | "signed_out"
        | "wrong_code"
        | "link_invalid"
        | "provider_refused"
        | "email_unverified"
        | "sign_up_closed"
        | "givers_only"
        | "never_a_giver"
        | "owner_only"
        | "maker_only"
        | "founder_only"
        | "author_only"
        | "organizer_only"
        | "owner_cannot_leave"
        | "founder_cannot_leave"
        | "organizer_cannot_leave"
        | "not_found"
        | "already_reserved"
        | "undo_purchase_first"
        | "item_removed"
        | "item_received"
        | "still_to_buy"
        | "kept_list"
        | "key_reused"
        | "order_outdated"
        | "limit_reached"
        | "photo_quota"
        | "group_full"
        | "exchange_drawn"
        | "exchange_not_drawn"
        | "exchange_closed"
        | "too_few_members"
        | "nothing_to_nudge"
        | "invite_invalid"
        | "too_large"
        | "draw_impossible"
        | "too_often"
        | "already_nudged"
        | "server_fault"
        | "unavailable"
        | "storage_low"
        | "mail_failed"
        | "provider_unreachable"
      message: string
      fields?: {
        [key: string]: string
      }
      id?: string
    }
    ExchangeChange: {
      name?: string
      budget?: string
      currency?: string
      exchangeDate?: string | null
    }
    ExchangeMember: {
      id: string | null
      displayName: string
      /** Format: date-time */
      joinedAt: string
      hasList: boolean
    }
    Exchange: {
      /** Format: uuid */
      id: string
      name: string
      budget: string
      currency: string
      exchangeDate: string | null
      /** @enum {string} */
      state: "open" | "drawn" | "closed"
      drawnAt: string | null
      organizer: components["schemas"]["Person"]
      isOrganizer: boolean
      memberCount: number
      members: components["schemas"]["ExchangeMember"][]
      linkedListId: string | null
    }
    ExchangeSummary: {
      /** Format: uuid */
      id: string
      name: string
      budget: string
      currency: string
      exchangeDate: string | null
      /** @enum {string} */
      state: "open" | "drawn" | "closed"
      drawnAt: string | null
      organizer: components["schemas"]["Person"]
      isOrganizer: boolean
      memberCount: number
    }
    Exclusion: {
      /** Format: uuid */
      giverId: string
      /** Format: uuid */
      receiverId: string
    }
    GiverItemDetail: {
      /** Format: uuid */
      id: string
      /** Format: uuid */
      listId: string
      title: string
      url: string | null
      price: string | null
      currency: string
      quantity: number
      /** @enum {string} */
      priority: "low" | "normal" | "high"
      note: string | null
      imageUrl: string | null
      thumbnailUrl: string | null
      sort: number
      isReceived: boolean
      isSuggestion: boolean
      claims: components["schemas"]["Claim"][]
      suggestedBy?: components["schemas"]["Person"]
      isMine?: boolean
      /** @constant */
      isRemoved?: true
      /** @constant */
      isPast?: true
      /** @constant */
      mayBeBought?: true
      /** @constant */
      hasLapsed?: true
      commentCount?: number
      history: components["schemas"]["HistoryEntry"][]
    }
    GiverItem: {
      /** Format: uuid */
      id: string
      /** Format: uuid */
      listId: string
      title: string
      url: string | null
      price: string | null
      currency: string
      quantity: number
      /** @enum {string} */
      priority: "low" | "normal" | "high"
      note: string | null
      imageUrl: string | null
      thumbnailUrl: string | null
      sort: number
      isReceived: boolean
      isSuggestion: boolean
      claims: components["schemas"]["Claim"][]
      suggestedBy?: components["schemas"]["Person"]
      isMine?: boolean
      /** @constant */
      isRemoved?: true
      /** @constant */
      isPast?: true
      /** @constant */
      mayBeBought?: true
      /** @constant */
      hasLapsed?: true
      commentCount?: number
    }
    GiverList: {
      /** Format: uuid */
      id: string
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate: string | null
      forName: string | null
      owner: components["schemas"]["Person"]
      holders: components["schemas"]["Person"][]
      itemCount: number
      /** @enum {string} */
      role: "keeper" | "participant"
      note: string | null
      items: components["schemas"]["GiverItem"][]
      isOnRoster: boolean
      isLinked: boolean
      isSecretGiver: boolean
      exchange: {
        /** Format: uuid */
        id: string
        budget: string
        currency: string
      } | null
    }
    GroupChange: {
      name?: string
    }
    GroupFields: {
      name: string
    }
    Group: {
      /** Format: uuid */
      id: string
      name: string
      founder: components["schemas"]["Person"]
      isFounder: boolean
      memberCount: number
      members: {
        /** Format: uuid */
        id: string
        displayName: string
        /** Format: date-time */
        joinedAt: string
      }[]
      lists: (
        | {
            /** Format: uuid */
            id: string
            title: string
            /** @enum {string} */
            occasion: "birthday" | "holiday" | "wedding" | "other"
            eventDate: string | null
            forName: string | null
            owner: components["schemas"]["Person"]
            holders: components["schemas"]["Person"][]
            itemCount: number
            /** @constant */
            role: "owner"
          }
        | {
            /** Format: uuid */
            id: string
            title: string
            /** @enum {string} */
            occasion: "birthday" | "holiday" | "wedding" | "other"
            eventDate: string | null
            forName: string | null
            owner: components["schemas"]["Person"]
            holders: components["schemas"]["Person"][]
            itemCount: number
            /** @enum {string} */
            role: "keeper" | "participant"
            takenCount: number
            purchasedCount: number
            hasMyGift: boolean
          }
      )[]
    }
    GroupSummary: {
      /** Format: uuid */
      id: string
      name: string
      founder: components["schemas"]["Person"]
      isFounder: boolean
      memberCount: number
    }
    HistoryEntry: {
      /** Format: uuid */
      id: string
      /** @enum {string} */
      action:
        | "reserved"
        | "quantity_changed"
        | "purchased"
        | "purchase_undone"
        | "released"
        | "reservation_lost"
        | "purchase_lost"
        | "reservation_lapsed"
      qty: number
      giver: components["schemas"]["Person"]
      isMine: boolean
      /** Format: date-time */
      createdAt: string
    }
    InvitePreview: {
      /** @enum {string} */
      targetType: "list" | "group" | "exchange"
      title: string
      ownerName: string
      /** @enum {string} */
      exchangeState?: "open" | "drawn" | "closed"
    }
    Invite: {
      code: string
      url: string
      /** Format: date-time */
      expiresAt: string
    }
    InviteTarget: {
      /** @enum {string} */
      targetType: "list" | "group" | "exchange"
      /** Format: uuid */
      targetId: string
    }
    ItemChange: {
      title?: string
      url?: unknown | null
      price?: string | null
      currency?: string
      quantity?: number
      /** @enum {string} */
      priority?: "low" | "normal" | "high"
      note?: unknown | null
      isReceived?: boolean
    }
    ItemFields: {
      title: string
      url?: unknown | null
      price?: string | null
      currency?: string
      quantity?: number
      /** @enum {string} */
      priority?: "low" | "normal" | "high"
      note?: unknown | null
    }
    Join: {
      skipListIds?: string[]
    }
    KeptList: {
      /** Format: uuid */
      id: string
      forName: string
    }
    LinkedList: {
      listId: string | null
    }
    ListAccess: {
      /** Format: uuid */
      listId: string
      /** @enum {string} */
      role: "owner" | "keeper" | "participant"
    }
    ListChange: {
      title?: string
      /** @enum {string} */
      occasion?: "birthday" | "holiday" | "wedding" | "other"
      eventDate?: string | null
      note?: unknown | null
    }
    ListFields: {
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate?: string | null
      note?: unknown | null
    }
    ListGroup: {
      /** Format: uuid */
      id: string
      name: string
      memberCount: number
      isShared: boolean
    }
    ListHead: {
      /** Format: uuid */
      id: string
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate: string | null
      forName: string | null
      owner: components["schemas"]["Person"]
      holders: components["schemas"]["Person"][]
    }
    Member: {
      /** Format: uuid */
      id: string
      displayName: string
      /** @enum {string} */
      role: "owner" | "keeper" | "participant"
      /** Format: date-time */
      joinedAt: string
    }
    MessagePage: {
      /** Format: uuid */
      before?: string
    }
    Message: {
      /** Format: uuid */
      id: string
      body: string
      author: components["schemas"]["Person"]
      isMine: boolean
      /** Format: date-time */
      createdAt: string
    }
    NewExchange: {
      name: string
      budget: string
      currency: string
      exchangeDate?: string | null
    }
    NewInvite: {
      /** @enum {string} */
      targetType: "list" | "group" | "exchange"
      /** Format: uuid */
      targetId: string
      days?: number
    }
    NewItem: {
      title: string
      url?: unknown | null
      price?: string | null
      currency?: string
      quantity?: number
      /** @enum {string} */
      priority?: "low" | "normal" | "high"
      note?: unknown | null
      /** Format: uuid */
      listId: string
      reserve?: boolean
    }
    NewList: {
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate?: string | null
      note?: unknown | null
      forName?: string | null
    }
    NewMessage: {
      body: string
    }
    NextOccasion: {
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate?: string | null
      title?: string
      receivedItemIds?: string[]
    }
    Notification: {
      /** Format: uuid */
      id: string
      /** @enum {string} */
      kind:
        | "item_changed"
        | "item_removed"
        | "comment_added"
        | "item_received"
        | "item_not_needed"
        | "item_wanted_again"
        | "reservation_lapsed"
        | "list_deleted"
        | "chat_message"
        | "items_added"
        | "list_shared"
        | "claims_lost"
        | "made_owner"
        | "made_keeper"
        | "reminder"
        | "exchange_drawn"
        | "exchange_reset"
        | "exchange_changed"
        | "exchange_deleted"
        | "member_deleted"
        | "assignee_deleted"
        | "assignee_linked"
        | "nudge"
      subject: string
      listTitle: string | null
      listFor: string[]
      changes: (
        | "title"
        | "url"
        | "price"
        | "quantity"
        | "note"
        | "image"
        | "budget"
        | "date"
      )[]
      listId: string | null
      itemId: string | null
      exchangeId: string | null
      isRead: boolean
      /** Format: date-time */
      createdAt: string
    }
    NotificationSettings: {
      gifts: boolean
      conversations: boolean
      exchanges: boolean
      mail: boolean
    }
    Order: {
      itemIds: string[]
    }
    OwnClaim: {
      /** Format: uuid */
      id: string
      qty: number
      /** @enum {string} */
      status: "reserved" | "purchased"
      giver: components["schemas"]["Person"]
      isMine: boolean
      /** @constant */
      isPast?: true
      /** @constant */
      isCleared?: true
      item: components["schemas"]["GiverItem"]
      list: {
        /** Format: uuid */
        id: string
        title: string
        /** @enum {string} */
        occasion: "birthday" | "holiday" | "wedding" | "other"
        eventDate: string | null
        forName: string | null
        owner: components["schemas"]["Person"]
        holders: components["schemas"]["Person"][]
        canOpen: boolean
      }
    }
    OwnerItem: {
      /** Format: uuid */
      id: string
      /** Format: uuid */
      listId: string
      title: string
      url: string | null
      price: string | null
      currency: string
      quantity: number
      /** @enum {string} */
      priority: "low" | "normal" | "high"
      note: string | null
      imageUrl: string | null
      thumbnailUrl: string | null
      sort: number
      isReceived: boolean
    }
    OwnerList: {
      /** Format: uuid */
      id: string
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate: string | null
      forName: string | null
      owner: components["schemas"]["Person"]
      holders: components["schemas"]["Person"][]
      itemCount: number
      /** @constant */
      role: "owner"
      note: string | null
      items: components["schemas"]["OwnerItem"][]
    }
    Person: {
      id: string | null
      displayName: string
    }
    ProfileChange: {
      displayName?: string
      notifications?: {
        gifts?: boolean
        conversations?: boolean
        exchanges?: boolean
        mail?: boolean
      }
    }
    Profile: {
      /** Format: uuid */
      id: string
      displayName: string
      needsName: boolean
      email: string
      notifications: components["schemas"]["NotificationSettings"]
    }
    Promotion: {
      /** @enum {string} */
      role: "owner" | "keeper"
    }
    Provider: {
      id: string
      name: string
    }
    ReadNotifications: {
      ids?: string[]
    }
    Session: {
      token: string
      profile: components["schemas"]["Profile"]
    }
    SignInLink: {
      email: string
      invite?: string
      secret: string
    }
    SocialCode: {
      code: string
      codeVerifier: string
    }
    SocialProof: {
      idToken: string
      nonce: string
      invite?: string
    }
    SocialStart: {
      authorizationEndpoint: string
      clientId: string
      redirectUri: string
      scopes: string[]
      extraParams: {
        [key: string]: string
      }
      nonce: string
    }
    SocialToken: {
      idToken: string
    }
  }
  responses: never
  parameters: never
  requestBodies: never
  headers: never
  pathItems: never
}
export type $defs = Record<string, never>
export type operations = Record<string, never>
