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
            "application/json": string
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
            "application/json": string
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
                  owner: components["schemas"]["Person"]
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
                  owner: components["schemas"]["Person"]
                  itemCount: number
                  /** @enum {string} */
                  role: "participant"
                  takenCount: number
                  purchasedCount: number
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
    /** Create a list */
    post: {
      parameters: {
        query?: never
        header?: never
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
    patch?: never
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
    /** Add a wish or, as a giver, a suggestion */
    post: {
      parameters: {
        query?: never
        header?: never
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
    /** Remove an item that you added */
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
    /** Change an item that you added */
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
    /** List your claims on all lists */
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
        header?: never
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
        header?: never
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
  "/invites": {
    parameters: {
      query?: never
      header?: never
      path?: never
      cookie?: never
    }
    /** List the live invites to your list or exchange */
    get: {
      parameters: {
        query: {
          targetType: "list" | "exchange"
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
    /** Create an invite to your list or exchange */
    post: {
      parameters: {
        query?: never
        header?: never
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
    /** Get an invite's list or exchange if you are already in it, or else null */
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
      requestBody?: never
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
        header?: never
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
    delete?: never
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
        | "owner_only"
        | "author_only"
        | "organizer_only"
        | "owner_cannot_leave"
        | "organizer_cannot_leave"
        | "not_found"
        | "already_reserved"
        | "undo_purchase_first"
        | "item_removed"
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
    }
    ExchangeChangeInput: {
      name?: string
      budget?: string
      currency?: string
      exchangeDate?: string | null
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
      members: components["schemas"]["PersonInput"][]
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
      isSuggestion: boolean
      claims: components["schemas"]["ClaimInput"][]
      suggestedBy?: components["schemas"]["PersonInput"]
      isMine?: boolean
      /** @constant */
      isRemoved?: true
      /** @constant */
      mayBeBought?: true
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
      isSuggestion: boolean
      claims: components["schemas"]["ClaimInput"][]
      suggestedBy?: components["schemas"]["PersonInput"]
      isMine?: boolean
      /** @constant */
      isRemoved?: true
      /** @constant */
      mayBeBought?: true
    }
    GiverListInput: {
      /** Format: uuid */
      id: string
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate: string | null
      owner: components["schemas"]["PersonInput"]
      itemCount: number
      /** @constant */
      role: "participant"
      note: string | null
      items: components["schemas"]["GiverItemInput"][]
      isOnRoster: boolean
      exchange: {
        /** Format: uuid */
        id: string
        budget: string
        currency: string
      } | null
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
      qty: number
      giver: components["schemas"]["PersonInput"]
      isMine: boolean
      /** Format: date-time */
      createdAt: string
    }
    InvitePreviewInput: {
      /** @enum {string} */
      targetType: "list" | "exchange"
      title: string
      ownerName: string
    }
    InviteInput: {
      code: string
      url: string
      /** Format: date-time */
      expiresAt: string
    }
    InviteTargetInput: {
      /** @enum {string} */
      targetType: "list" | "exchange"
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
    LinkedListInput: {
      listId: string | null
    }
    ListChangeInput: {
      title?: string
      /** @enum {string} */
      occasion?: "birthday" | "holiday" | "wedding" | "other"
      eventDate?: string | null
      note?: string | null
    }
    MemberInput: {
      /** Format: uuid */
      id: string
      displayName: string
      /** @enum {string} */
      role: "owner" | "participant"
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
      targetType: "list" | "exchange"
      /** Format: uuid */
      targetId: string
      /** @enum {number} */
      days?: 1 | 14 | 30 | 180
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
    }
    NewMessageInput: {
      body: string
    }
    NotificationInput: {
      /** Format: uuid */
      id: string
      /** @enum {string} */
      kind:
        | "item_changed"
        | "item_removed"
        | "comment_added"
        | "list_deleted"
        | "chat_message"
        | "exchange_drawn"
        | "exchange_reset"
        | "exchange_deleted"
        | "member_deleted"
        | "assignee_deleted"
        | "nudge"
      subject: string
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
      item: {
        /** Format: uuid */
        id: string
        title: string
        url: string | null
        price: string | null
        currency: string
        isSuggestion: boolean
        isRemoved: boolean
      }
      list: {
        /** Format: uuid */
        id: string
        title: string
        eventDate: string | null
        owner: components["schemas"]["PersonInput"]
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
    }
    OwnerListInput: {
      /** Format: uuid */
      id: string
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate: string | null
      owner: components["schemas"]["PersonInput"]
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
        | "owner_only"
        | "author_only"
        | "organizer_only"
        | "owner_cannot_leave"
        | "organizer_cannot_leave"
        | "not_found"
        | "already_reserved"
        | "undo_purchase_first"
        | "item_removed"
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
    }
    ExchangeChange: {
      name?: string
      budget?: string
      currency?: string
      exchangeDate?: string | null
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
      members: components["schemas"]["Person"][]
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
      isSuggestion: boolean
      claims: components["schemas"]["Claim"][]
      suggestedBy?: components["schemas"]["Person"]
      isMine?: boolean
      /** @constant */
      isRemoved?: true
      /** @constant */
      mayBeBought?: true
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
      isSuggestion: boolean
      claims: components["schemas"]["Claim"][]
      suggestedBy?: components["schemas"]["Person"]
      isMine?: boolean
      /** @constant */
      isRemoved?: true
      /** @constant */
      mayBeBought?: true
    }
    GiverList: {
      /** Format: uuid */
      id: string
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate: string | null
      owner: components["schemas"]["Person"]
      itemCount: number
      /** @constant */
      role: "participant"
      note: string | null
      items: components["schemas"]["GiverItem"][]
      isOnRoster: boolean
      exchange: {
        /** Format: uuid */
        id: string
        budget: string
        currency: string
      } | null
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
      qty: number
      giver: components["schemas"]["Person"]
      isMine: boolean
      /** Format: date-time */
      createdAt: string
    }
    InvitePreview: {
      /** @enum {string} */
      targetType: "list" | "exchange"
      title: string
      ownerName: string
    }
    Invite: {
      code: string
      url: string
      /** Format: date-time */
      expiresAt: string
    }
    InviteTarget: {
      /** @enum {string} */
      targetType: "list" | "exchange"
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
    LinkedList: {
      listId: string | null
    }
    ListChange: {
      title?: string
      /** @enum {string} */
      occasion?: "birthday" | "holiday" | "wedding" | "other"
      eventDate?: string | null
      note?: unknown | null
    }
    Member: {
      /** Format: uuid */
      id: string
      displayName: string
      /** @enum {string} */
      role: "owner" | "participant"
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
      targetType: "list" | "exchange"
      /** Format: uuid */
      targetId: string
      /** @enum {number} */
      days?: 1 | 14 | 30 | 180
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
    }
    NewMessage: {
      body: string
    }
    Notification: {
      /** Format: uuid */
      id: string
      /** @enum {string} */
      kind:
        | "item_changed"
        | "item_removed"
        | "comment_added"
        | "list_deleted"
        | "chat_message"
        | "exchange_drawn"
        | "exchange_reset"
        | "exchange_deleted"
        | "member_deleted"
        | "assignee_deleted"
        | "nudge"
      subject: string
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
      item: {
        /** Format: uuid */
        id: string
        title: string
        url: string | null
        price: string | null
        currency: string
        isSuggestion: boolean
        isRemoved: boolean
      }
      list: {
        /** Format: uuid */
        id: string
        title: string
        eventDate: string | null
        owner: components["schemas"]["Person"]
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
    }
    OwnerList: {
      /** Format: uuid */
      id: string
      title: string
      /** @enum {string} */
      occasion: "birthday" | "holiday" | "wedding" | "other"
      eventDate: string | null
      owner: components["schemas"]["Person"]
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
